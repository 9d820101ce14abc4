import AxiosMockAdapter from 'axios-mock-adapter';
import { httpClient } from '../../src/services/httpClient';

/** Answers the app's HTTP requests. A request without a handler gets 404. */
export const mockServer = new AxiosMockAdapter(httpClient);

/** Returns the arguments of `reply` for an API error. */
export function createProblemReply(status, code, extensions) {
  return [status, { status, code, title: code, detail: code, ...extensions }];
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/** Returns the requests sent so far to `url`, with a JSON body parsed into `body`. */
export function listRequests(method, url) {
  return mockServer.history[method]
    .filter((request) => request.url === url)
    .map((request) => ({
      ...request,
      body: typeof request.data === 'string' ? JSON.parse(request.data) : request.data,
    }));
}
