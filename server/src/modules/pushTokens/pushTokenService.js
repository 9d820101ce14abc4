import * as pushTokenQueries from './pushTokenQueries.js';

/** A push token belongs to one session, and the database deletes it with that session. */
export function createPushTokenService({ database }) {
  return {
    /** Takes the token from any other session, and replaces this session's previous token. */
    registerPushToken(pushToken) {
      return database.transaction(async (transaction) => {
        await pushTokenQueries.deleteOtherSessionTokens(transaction, pushToken);
        await pushTokenQueries.upsertPushToken(transaction, pushToken);
      });
    },

    listPushTokens(userIds) {
      return pushTokenQueries.listPushTokens(database, userIds);
    },

    deleteSessionPushToken(sessionId) {
      return pushTokenQueries.deletePushTokens(database, { sessionId });
    },

    deletePushToken(token) {
      return pushTokenQueries.deletePushTokens(database, { token });
    },
  };
}
