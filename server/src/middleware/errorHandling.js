import { isDatabaseUnavailableError } from '../database/connectionErrors.js';
import { ApiError } from '../errors.js';

/** The codes for errors thrown by Express, the body parser and the contract validator. */
const CODES_BY_STATUS = {
  400: 'invalid_request',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailableError(error)) return new ApiError('database_unavailable');
  const code = CODES_BY_STATUS[error.status];
  return code ? new ApiError(code, error.message) : new ApiError('internal_error');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);

  const problem = toApiError(error).toProblem();
  if (problem.status >= 500) request.log.error({ err: error }, problem.title);
  if (problem.retryAfterSeconds) response.set('Retry-After', problem.retryAfterSeconds);
  response.status(problem.status).type('application/problem+json').json(problem);
}
