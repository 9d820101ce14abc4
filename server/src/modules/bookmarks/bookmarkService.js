import { acquireTransactionLock } from '../../database/locks.js';
import { ApiError } from '../../errors.js';
import * as bookmarkQueries from './bookmarkQueries.js';

const MAX_BOOKMARK_COUNT = 200;

/** Returns `requestedCreatedAt` as a Date when it is a past time, else `currentTime`. */
function getCreatedAt(requestedCreatedAt, currentTime) {
  const timeMs = Date.parse(requestedCreatedAt);
  return timeMs > 0 && timeMs < currentTime.getTime() ? new Date(timeMs) : currentTime;
}

export function createBookmarkService({ database, clock, campsiteService }) {
  return {
    async listBookmarks(userId) {
      const rows = await bookmarkQueries.listBookmarks(database, userId);
      const campsitesById = await campsiteService.getCampsiteSummariesById(
        rows.map((row) => row.campsiteId),
      );
      return rows.map(({ campsiteId, createdAt }) => ({
        campsite: campsitesById.get(campsiteId),
        createdAt,
      }));
    },

    async addBookmark(userId, campsiteId, requestedCreatedAt) {
      const campsite = await campsiteService.getCampsite(campsiteId);
      const createdAt = getCreatedAt(requestedCreatedAt, clock.getCurrentTime());
      const fields = { userId, campsiteId, createdAt };

      return database.transaction(async (transaction) => {
        await acquireTransactionLock(transaction, `bookmarks:${userId}`);
        const row = await bookmarkQueries.upsertBookmark(transaction, fields);
        if ((await bookmarkQueries.countBookmarks(transaction, userId)) > MAX_BOOKMARK_COUNT) {
          throw new ApiError(
            'bookmark_limit_reached',
            `A user can have at most ${MAX_BOOKMARK_COUNT} bookmarks`,
          );
        }
        return { campsite, createdAt: row.createdAt };
      });
    },

    async removeBookmark(userId, campsiteId) {
      await bookmarkQueries.deleteBookmark(database, userId, campsiteId);
    },
  };
}
