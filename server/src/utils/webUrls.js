import { find } from 'linkifyjs';

const WEB_PROTOCOLS = ['http:', 'https:'];
// In 네이버(naver.me/a)에서, linkifyjs would read the parenthesis and the particle as the path.
const PARENTHESIZED_ADDRESS_PATTERN = /\(([^()]*\.[a-z]{2}[^()]*)\)/gi;

/** @param {URL | null} url */
export function isWebUrl(url) {
  if (url === null || url.username || url.password) return false;
  return WEB_PROTOCOLS.includes(url.protocol) && url.hostname.includes('.');
}

/**
 * Returns the first `http:` or `https:` URL in `text`, normalized, or null when there is none.
 * An address without a scheme gets `https:`.
 */
export function parseWebUrl(text) {
  const spacedText = text.replace(PARENTHESIZED_ADDRESS_PATTERN, ' $1 ');
  const links = find(spacedText, 'url', { defaultProtocol: 'https' });
  return links.map(({ href }) => URL.parse(href)).find(isWebUrl)?.href ?? null;
}
