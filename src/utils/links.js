import { tokenize } from 'linkifyjs';

/** Splits `text` into `{ text, url }` segments. Only a web address has a `url`. */
export function splitLinks(text) {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: /^https?:\/\//i.test(url) ? url : null };
  });
}
