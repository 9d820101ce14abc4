import { API_URL } from '../config/environment';

/** The API gives the photos and tiles that it serves itself as paths. */
export function resolveMediaUrl(urlOrPath) {
  return urlOrPath.startsWith('/') ? `${API_URL}${urlOrPath}` : urlOrPath;
}
