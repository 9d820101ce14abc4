import { map, pick } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { addDuration } from '../../utils/seoulTime.js';
import * as inboxQueries from './inboxQueries.js';

const RETENTION_DAYS = 90;
const ITEM_FIELDS = ['id', 'kind', 'postId', 'commentId', 'details', 'isRead', 'createdAt'];

export function createInboxService({ database, clock, userService, campsiteService }) {
  /** An item is `{ userId, kind, details }`, with the ids of its actor, campsite, post or comment. */
  async function addInboxItems(transaction, items) {
    const createdAt = clock.getCurrentTime();
    const rows = items.map((item) => ({ ...item, createdAt }));
    await inboxQueries.insertItems(transaction, rows);
  }

  async function toInboxItems(rows) {
    const [authorsById, campsitesById] = await Promise.all([
      userService.getAuthorsById(map(rows, 'actorId')),
      campsiteService.getCampsiteSummariesById(map(rows, 'campsiteId')),
    ]);
    return rows.map((row) => ({
      ...pick(row, ITEM_FIELDS),
      actor: authorsById.get(row.actorId) ?? null,
      campsite: campsitesById.get(row.campsiteId),
    }));
  }

  return {
    addInboxItems,

    addInboxItem(transaction, item) {
      return addInboxItems(transaction, [item]);
    },

    /** Omits the items caused by users whom `userId` has blocked. */
    async listInboxItems(userId, { cursor, limit }) {
      const [beforeSequenceNumber] = decodeCursor(cursor, ['integer']) ?? [];
      const rows = await inboxQueries.listItems(database, userId, {
        beforeSequenceNumber,
        limit: limit + 1,
      });
      const page = createPage(rows, limit, (row) => [row.sequenceNumber]);
      return { ...page, items: await toInboxItems(page.items) };
    },

    countUnreadItems(userId) {
      return inboxQueries.countUnreadItems(database, userId);
    },

    markItemRead(userId, itemId) {
      return inboxQueries.markItemsRead(database, { userId, id: itemId });
    },

    markAllItemsRead(userId) {
      return inboxQueries.markItemsRead(database, { userId });
    },

    /** Deletes the items that quote deleted or hidden content. */
    deleteInboxItems(transaction, { postIds, commentIds }) {
      return inboxQueries.deleteContentItems(transaction, { postIds, commentIds });
    },

    deleteOldItems() {
      const oldestTime = addDuration(clock.getCurrentTime(), { days: -RETENTION_DAYS });
      return inboxQueries.deleteItemsBefore(database, oldestTime);
    },
  };
}
