import { ApiError } from '../../errors.js';
import * as blockQueries from './blockQueries.js';

export function createBlockService({ database, clock, userService }) {
  return {
    async blockUser(blockerId, blockedId) {
      if (blockerId === blockedId) {
        throw new ApiError('invalid_request', 'id must not be the id of the signed-in user');
      }
      const blockedUser = await userService.findUser(blockedId);
      if (!blockedUser?.nickname) throw new ApiError('not_found', `No member has id ${blockedId}`);

      const createdAt = clock.getCurrentTime();
      await blockQueries.insertBlock(database, { blockerId, blockedId, createdAt });
    },

    unblockUser(blockerId, blockedId) {
      return blockQueries.deleteBlock(database, { blockerId, blockedId });
    },

    listBlockedUsers(userId) {
      return blockQueries.listBlockedUsers(database, userId);
    },

    /** Returns the ids of the users whom `userId` has blocked. */
    listBlockedUserIds(userId, transaction = database) {
      return blockQueries.listBlockedUserIds(transaction, userId);
    },
  };
}
