import { create } from 'axios';

/** Returns an axios client for the dev server whose calls resolve to the response body. */
export function createApiClient(serverUrl, token) {
  const client = create({
    baseURL: serverUrl,
    proxy: false,
    headers: token && { Authorization: `Bearer ${token}` },
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url} failed: ${response?.data?.detail ?? message}`,
      );
    },
  );
  return client;
}
