import pino from 'pino';

/** Omits every other error property: axios and pg attach URLs, keys and row values to theirs. */
export function serializeError(error) {
  const { name, code, message, stack, cause } = error;
  return { name, code, message, stack, cause: cause ? serializeError(cause) : undefined };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
