import axios from 'axios';
import { round } from 'lodash-es';

export const WINDY_REQUEST_TIMEOUT_MS = 5000;

const MAX_RESPONSE_BYTE_COUNT = 1_000_000;

/** Windy resolves a position to two decimals, about 1 km. */
export function toWindyPoint({ lat, lng }) {
  return { lat: round(lat, 2), lng: round(lng, 2) };
}

/** A client of Windy's Point Forecast API. */
export function createWindyClient({ apiUrl, apiKey, requestTimeoutMs = WINDY_REQUEST_TIMEOUT_MS }) {
  return {
    isConfigured: Boolean(apiKey),

    /** Resolves to the response body, which parseWindyResponse validates. */
    async fetchPointForecast(position) {
      if (!apiKey) throw new Error('WINDY_API_KEY is not set');
      const { lat, lng } = toWindyPoint(position);
      const requestBody = {
        lat,
        lon: lng,
        model: 'gfs',
        parameters: ['wind', 'windGust', 'precip', 'temp'],
        levels: ['surface'],
        key: apiKey,
      };
      const response = await axios.post(apiUrl, requestBody, {
        // Unlike the timeout option, the signal also ends a response that arrives byte by byte.
        signal: AbortSignal.timeout(requestTimeoutMs),
        maxContentLength: MAX_RESPONSE_BYTE_COUNT,
        // A redirect would send the key to another host.
        maxRedirects: 0,
      });
      return response.data;
    },
  };
}
