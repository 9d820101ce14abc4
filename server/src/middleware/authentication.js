import { ApiError } from '../errors.js';
import {
  assertCanContribute,
  assertMember,
  assertModerator,
  assertSignedIn,
} from '../modules/users/userPermissions.js';

/** Sets `request.user` and `request.sessionId` when the request carries a bearer token. */
export function createAuthentication({ authService }) {
  return async function authenticateRequest(request, _response, next) {
    const authorization = request.get('Authorization');
    if (authorization) {
      const token = authorization.match(/^Bearer (\S+)$/i)?.[1];
      if (!token) {
        throw new ApiError('authentication_required', 'Authorization must be "Bearer <token>"');
      }
      const { user, sessionId } = await authService.authenticateToken(token);
      request.user = user;
      request.sessionId = sessionId;
    }
    next();
  };
}

function createGuard(assertPermission) {
  return function guardRoute(request, _response, next) {
    assertPermission(request.user);
    next();
  };
}

export const requireSignIn = createGuard(assertSignedIn);
export const requireMember = createGuard(assertMember);
export const requireContributor = createGuard(assertCanContribute);
export const requireModerator = createGuard(assertModerator);
