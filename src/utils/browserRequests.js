const PAGE_SCHEMES = ['https', 'about', 'blob', 'data'];
const BLOCKED_SCHEMES = ['file', 'content', 'javascript', 'intent', 'about', 'blob', 'data'];
const INTENT_URL_PATTERN = /^intent:(.*)#Intent;(.*)$/i;

function getScheme(url) {
  return url.match(/^([a-z][a-z\d+.-]*):/i)?.[1].toLowerCase();
}

function canOpenExternally(url) {
  const scheme = getScheme(url);
  return scheme !== undefined && !BLOCKED_SCHEMES.includes(scheme);
}

/**
 * `Linking.openURL` cannot parse `intent://pay#Intent;scheme=payco;package=…;end`, so the app's own
 * URL is rebuilt. Some card issuers omit `scheme=` and write `intent:issuer://pay#Intent;…`.
 */
function parseIntentUrl(url) {
  const [, target = '', extras = ''] = url.match(INTENT_URL_PATTERN) ?? [];
  const parameters = new URLSearchParams(extras.replace(/;/g, '&'));
  const scheme = parameters.get('scheme');
  const packageName = parameters.get('package');
  const webUrl = parameters.get('S.browser_fallback_url');
  const storeUrl = packageName && `market://details?id=${encodeURIComponent(packageName)}`;
  return [scheme ? `${scheme}:${target}` : target, webUrl, storeUrl].filter(Boolean);
}

/**
 * Decides what a page's navigation to `url` does. Returns `{ shouldLoad, externalUrl, fallbackUrl }`:
 * another app opens `externalUrl`, or `fallbackUrl` when no installed app can.
 * Only iOS reports `isTopFrame`.
 */
export function resolveBrowserRequest({ url, isTopFrame = true }) {
  const scheme = getScheme(url);
  if (PAGE_SCHEMES.includes(scheme)) return { shouldLoad: true };
  // An embedded http: frame, such as an advertisement, must not launch the system browser.
  if (scheme === 'http' && !isTopFrame) return { shouldLoad: false };

  const candidateUrls = scheme === 'intent' ? parseIntentUrl(url) : [url];
  const [externalUrl, fallbackUrl] = candidateUrls.filter(canOpenExternally);
  return { shouldLoad: false, externalUrl, fallbackUrl };
}

export function isSecureWebUrl(url) {
  return getScheme(url) === 'https';
}

/** Returns the host without `www.`, or an empty string when `url` is malformed. */
export function getHostName(url) {
  return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : '';
}
