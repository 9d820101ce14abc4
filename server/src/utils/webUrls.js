import { find } from 'linkifyjs';

const WEB_PROTOCOLS = ['http:', 'https:'];

function isWebUrl(url) {
  if (url === null || url.username || url.password) return false;
  return WEB_PROTOCOLS.includes(url.protocol) && url.hostname.includes('.');
}

/**
 * Returns the first `http:` or `https:` URL in `text`, normalized, or null when there is none.
 * An address without a scheme gets `https:`.
 */
export function parseWebUrl(text) {
  const urls = find(text, 'url', { defaultProtocol: 'https' }).map(({ href }) => URL.parse(href));
  return urls.find(isWebUrl)?.href ?? null;
}
