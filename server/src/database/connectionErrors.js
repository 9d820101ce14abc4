/** The SQLSTATEs of a broken connection, a shutdown or start-up, and too many connections. */
const SQLSTATE_PATTERN = /^(08|57P|53300)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** pg's own connection errors have no code. */
const MESSAGE_PATTERN = /Connection terminated|timeout expired|is not queryable/;

/** The other adapters convert their failures, so a socket error in a request is the database's. */
export function isDatabaseUnavailableError({ name, code, message }) {
  return (
    name === 'KnexTimeoutError' ||
    SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    MESSAGE_PATTERN.test(message)
  );
}
