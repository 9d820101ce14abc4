import { ApiError } from '../../errors.js';
import { getSchemaValidator } from './frameValidation.js';

const CHAT_PROTOCOL = 'pitchlight.v1';
const TOKEN_PROTOCOL_PATTERN = /(?:^|[\s,])bearer\.([^\s,]*)/;

/** Never selects the `bearer.<token>` subprotocol, which would echo the token. */
export function selectProtocol(offeredProtocols) {
  return offeredProtocols.has(CHAT_PROTOCOL) && CHAT_PROTOCOL;
}

/** Returns the connection: `{ campsiteId }`, and for a member also `{ token, userId, sessionId }`. */
export async function authenticateHandshake({ authService, campsiteService }, request) {
  const campsiteId = new URL(request.url, 'ws://server').searchParams.get('campsiteId');
  const isId = getSchemaValidator('Id');
  if (!isId(campsiteId)) {
    throw new ApiError('invalid_request', `campsiteId must be a UUID, received ${campsiteId}`);
  }
  await campsiteService.getCampsite(campsiteId);

  const token = request.headers['sec-websocket-protocol']?.match(TOKEN_PROTOCOL_PATTERN)?.[1];
  if (token === undefined) return { campsiteId };
  const { user, sessionId } = await authService.authenticateToken(token);
  return { campsiteId, token, userId: user.id, sessionId };
}
