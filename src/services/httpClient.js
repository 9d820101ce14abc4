import { create } from 'axios';
import { API_URL } from '../config/environment';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // The contract expects `a=1&a=2` for arrays, and reserved characters percent-encoded.
  paramsSerializer: { indexes: null, encode: (value, encodeByDefault) => encodeByDefault(value) },
});

/**
 * Converts an axios error to the one error shape of the app: the server's problem details, or
 * `{ code }` when the server sent none.
 * @returns {Partial<import('./apiTypes').Problem> & { code: string }}
 */
export function toRequestError({ response }) {
  if (!response) return { code: 'network_error' };
  return response.data?.code ? response.data : { status: response.status, code: 'internal_error' };
}
