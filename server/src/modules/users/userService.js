import { ApiError } from '../../errors.js';
import { normalizeNickname } from './nicknameRules.js';
import * as retainedSuspensionQueries from './retainedSuspensionQueries.js';
import * as userQueries from './userQueries.js';
import { toUser } from './userResources.js';

export function createUserService({ database, clock }) {
  return {
    findOrCreateUser(authProviderId) {
      return database.transaction(async (transaction) => {
        const createdAt = clock.getCurrentTime();
        const wasSuspended = await retainedSuspensionQueries.deleteSuspension(
          transaction,
          authProviderId,
        );
        const fields = { authProviderId, createdAt, suspendedAt: wasSuspended ? createdAt : null };
        return toUser(await userQueries.upsertUser(transaction, fields));
      });
    },

    /** Returns null for a deleted user. */
    async findUser(userId) {
      const row = await userQueries.findUser(database, userId);
      return row ? toUser(row) : null;
    },

    async findUserByNickname(nickname) {
      const row = await userQueries.findUserByNickname(database, nickname.normalize('NFC'));
      return row ? toUser(row) : null;
    },

    async updateProfile(userId, { nickname, hasAcceptedRules, ...alertSettings }) {
      const changes = { ...alertSettings };
      if (nickname !== undefined) changes.nickname = normalizeNickname(nickname);
      if (hasAcceptedRules) changes.rulesAcceptedAt = clock.getCurrentTime();

      try {
        return toUser(await userQueries.updateUser(database, userId, changes));
      } catch (error) {
        if (error.constraint !== 'users_nickname_unique') throw error;
        throw new ApiError('nickname_taken', `nickname "${changes.nickname}" is in use`);
      }
    },

    async setRole(userId, role) {
      return toUser(await userQueries.updateUser(database, userId, { role }));
    },

    async setSuspended(transaction, userId, isSuspended) {
      const suspendedAt = isSuspended ? clock.getCurrentTime() : null;
      await userQueries.updateUser(transaction, userId, { suspendedAt });
    },

    /** Without its authProviderId the row cannot sign in, so the next sign-in creates a new user. */
    async markUserDeleted(transaction, userId) {
      const deletedAt = clock.getCurrentTime();
      const row = await userQueries.updateUser(transaction, userId, { deletedAt });
      if (row.suspendedAt && row.authProviderId) {
        await retainedSuspensionQueries.insertSuspension(
          transaction,
          row.authProviderId,
          deletedAt,
        );
      }
      await userQueries.updateUser(transaction, userId, { authProviderId: null, nickname: null });
    },

    deleteRetainedSuspensionsBefore(time) {
      return retainedSuspensionQueries.deleteSuspensionsBefore(database, time);
    },

    purgeUsersDeletedBefore(time) {
      return userQueries.purgeUsersDeletedBefore(database, time);
    },
  };
}
