/** Every error that the API reports, as `code: [HTTP status, title]`. The app localizes by code. */
const ERROR_CATALOGUE = {
  invalid_request: [400, 'The request is invalid'],
  invalid_cursor: [400, 'The cursor is invalid'],
  check_in_out_of_range: [400, 'checkIn is outside the allowed range'],
  zone_unknown: [400, 'The campsite has no such zone'],
  photo_not_available: [400, 'A photo id is not an attachable upload of this user'],
  photo_corrupt: [400, 'The image cannot be decoded'],
  url_invalid: [400, 'The URL is not a web URL'],

  authentication_required: [401, 'The operation requires a session token'],
  session_expired: [401, 'The session token is expired or revoked'],
  sign_in_failed: [401, 'The identity provider rejected the authorization code'],

  forbidden: [403, 'The user may not perform this operation'],
  profile_incomplete: [403, 'The user has no nickname or has not accepted the rules'],
  account_suspended: [403, 'The user is suspended'],

  not_found: [404, 'The resource does not exist'],
  campsite_not_found: [404, 'The campsite does not exist'],
  post_not_found: [404, 'The post does not exist'],
  comment_not_found: [404, 'The comment does not exist'],
  message_not_found: [404, 'The chat message does not exist'],
  method_not_allowed: [405, 'The resource does not support the method'],

  nickname_taken: [409, 'Another user has the nickname'],
  alert_limit_reached: [409, 'The user has the maximum number of active alerts'],
  vacancy_alerts_unsupported: [409, 'The campsite has no booking feed'],
  opening_date_unknown: [409, 'The campsite has no reservationOpensAt'],
  opening_date_passed: [409, 'reservationOpensAt has passed'],
  version_conflict: [409, 'The resource has a newer version'],
  checklist_limit_reached: [409, 'The user has the maximum number of checklists'],
  bookmark_limit_reached: [409, 'The user has the maximum number of bookmarks'],
  already_reviewed: [409, 'A moderator has already reviewed the resource'],

  payload_too_large: [413, 'The request body exceeds the size limit'],
  photo_too_large: [413, 'The image exceeds the byte limit'],
  photo_too_many_pixels: [413, 'The image exceeds the pixel limit'],
  unsupported_media_type: [415, 'The Content-Type is not supported'],
  photo_format_unsupported: [415, 'The file is neither JPEG nor PNG'],
  rate_limited: [429, 'The rate limit is exceeded'],

  internal_error: [500, 'The server failed to handle the request'],
  database_unavailable: [503, 'The database does not respond'],
  sign_in_unavailable: [503, 'The identity provider does not respond'],
  weather_unavailable: [503, 'No forecast is available'],
};

export class ApiError extends Error {
  /**
   * @param {keyof typeof ERROR_CATALOGUE} code
   * @param {string} [detail] Names the parameter and the received value.
   * @param {{ cause?: unknown, extensions?: object }} [options] `extensions` joins the response.
   */
  constructor(code, detail, { cause, extensions } = {}) {
    const [status, title] = ERROR_CATALOGUE[code];
    super(detail ?? title, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.title = title;
    this.extensions = extensions;
  }

  /** Returns the RFC 9457 problem details. */
  toProblem() {
    const { title, status, code, message } = this;
    return { title, status, code, detail: message, ...this.extensions };
  }
}

/** A failure that the operator can correct. Commands print its message without a stack trace. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
