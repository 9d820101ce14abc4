import { map } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { addDuration } from '../../utils/seoulTime.js';
import * as inboxQueries from './inboxQueries.js';

const RETENTION_DAYS = 90;

export function createInboxService({ database, clock, campsiteService }) {
  /** An item is `{ userId, kind, details }`, with the ids of its actor, campsite, post or comment. */
  async function addInboxItems(transaction, items) {
    const createdAt = clock.getCurrentTime();
    const rows = items.map((item) => ({ ...item, createdAt }));
    await inboxQueries.insertItems(transaction, rows);
  }

  async function toInboxItems(rows) {
    const campsitesById = await campsiteService.getCampsiteSummariesById(map(rows, 'campsiteId'));
    return rows.map(({ sequenceNumber, campsiteId, ...item }) => ({
      ...item,
      campsite: campsitesById.get(campsiteId),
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
