import { hash, randomBytes } from 'node:crypto';
import { publishEvent } from '../../database/events.js';
import { ApiError } from '../../errors.js';
import { addDuration } from '../../utils/seoulTime.js';
import * as sessionQueries from './sessionQueries.js';

/** Carries `{ sessionId }`. */
export const SESSION_REVOKED_CHANNEL = 'session_revoked';

// A push token ends with its session, so a session in use always outlasts the longest alert (180 days).
const SESSION_LIFETIME = { days: 210 };
const MIN_REMAINING_LIFETIME = { days: 200 };

function hashToken(token) {
  return hash('sha256', token);
}

export function createAuthService({ database, clock, identityProvider, userService }) {
  async function createSession(user) {
    const token = randomBytes(32).toString('base64url');
    const createdAt = clock.getCurrentTime();
    await sessionQueries.insertSession(database, {
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt,
      expiresAt: addDuration(createdAt, SESSION_LIFETIME),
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
      const session = await sessionQueries.findUnexpiredSession(
        database,
        hashToken(token),
        currentTime,
      );
      const user = session && (await userService.findUser(session.userId));
      if (!user) throw new ApiError('session_expired');

      if (session.expiresAt < addDuration(currentTime, MIN_REMAINING_LIFETIME)) {
        const expiresAt = addDuration(currentTime, SESSION_LIFETIME);
        await sessionQueries.updateSessionExpiry(database, session.id, expiresAt);
      }
      return { user, sessionId: session.id };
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
