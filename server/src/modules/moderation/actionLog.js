import { truncate } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import * as moderationQueries from './moderationQueries.js';

const MAX_EXCERPT_LENGTH = 140;

function toAction(row) {
  return { ...row, excerpt: row.excerpt && truncate(row.excerpt, { length: MAX_EXCERPT_LENGTH }) };
}

/** The log stores ids only, so it keeps neither a deleted user's nickname nor deleted text. */
export function createActionLog({ database, clock }) {
  return {
    /** `action` is `{ kind, moderatorId }` with the ids of the user, campsite or target affected. */
    recordAction(transaction, action) {
      const createdAt = clock.getCurrentTime();
      return moderationQueries.insertAction(transaction, { ...action, createdAt });
    },

    async listActions({ cursor, limit }) {
      const [beforeId] = decodeCursor(cursor, ['integer']) ?? [];
      const rows = await moderationQueries.listActions(database, { beforeId, limit: limit + 1 });
      const page = createPage(rows, limit, (row) => [row.id]);
      return { ...page, items: page.items.map(toAction) };
    },
  };
}
