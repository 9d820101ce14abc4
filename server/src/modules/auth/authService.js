import { hash, randomBytes } from 'node:crypto';
import { publishEvent } from '../../database/events.js';
import { ApiError } from '../../errors.js';
import { DAY_MS } from '../../utils/seoulTime.js';
import { toUser } from '../users/userResources.js';
import * as sessionQueries from './sessionQueries.js';

/** Carries `{ sessionId }`. */
export const SESSION_REVOKED_CHANNEL = 'session_revoked';

// A push token ends with its session, so a session in use always outlasts the longest alert (180 days).
const SESSION_LIFETIME_MS = 210 * DAY_MS;
const MIN_REMAINING_LIFETIME_MS = 200 * DAY_MS;

function hashToken(token) {
  return hash('sha256', token);
}

function getExpiryTime(currentTime) {
  return new Date(currentTime.getTime() + SESSION_LIFETIME_MS);
}

export function createAuthService({ database, clock, identityProvider, userService }) {
  async function createSession(user) {
    const token = randomBytes(32).toString('base64url');
    const createdAt = clock.getCurrentTime();
    await sessionQueries.insertSession(database, {
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt,
      expiresAt: getExpiryTime(createdAt),
    });
    return { token, user };
  }

  async function revokeSessions(transaction, conditions) {
    for (const sessionId of await sessionQueries.deleteSessions(transaction, conditions)) {
      await publishEvent(transaction, SESSION_REVOKED_CHANNEL, { sessionId });
    }
  }

  return {
    createSession,

    getAuthorizationSettings() {
      return identityProvider.getAuthorizationSettings();
    },

    async signIn(authorizationResult) {
      const authProviderId = await identityProvider.redeemCode(authorizationResult);
      return createSession(await userService.findOrCreateUser(authProviderId));
    },

    /** Returns `{ user, sessionId }` and extends the session, or throws `session_expired`. */
    async authenticateToken(token) {
      const currentTime = clock.getCurrentTime();
      const row = await sessionQueries.findSessionUser(database, hashToken(token), currentTime);
      if (!row) throw new ApiError('session_expired');

      const { sessionId, sessionExpiresAt } = row;
      if (sessionExpiresAt - currentTime < MIN_REMAINING_LIFETIME_MS) {
        await sessionQueries.updateSessionExpiry(database, sessionId, getExpiryTime(currentTime));
      }
      return { user: toUser(row), sessionId };
    },

    revokeSession(sessionId) {
      return database.transaction((transaction) => revokeSessions(transaction, { id: sessionId }));
    },

    revokeUserSessions(transaction, userId) {
      return revokeSessions(transaction, { userId });
    },

    deleteExpiredSessions() {
      return sessionQueries.deleteExpiredSessions(database, clock.getCurrentTime());
    },
  };
}
