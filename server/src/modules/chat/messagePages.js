import { createSingleFlight } from '../../utils/singleFlight.js';
import { listMessagesBackward, listMessagesForward } from './messageQueries.js';
import { toChatMessage } from './messageResources.js';

const PAGINATION_BY_DIRECTION = {
  backward: { listRows: listMessagesBackward, cursorField: 'sequence' },
  forward: { listRows: listMessagesForward, cursorField: 'revision' },
};

async function queryPage(database, { revision, direction, limit, ...filters }) {
  const { listRows, cursorField } = PAGINATION_BY_DIRECTION[direction];
  const rows = await listRows(database, { ...filters, limit: limit + 1 });
  const items = rows.slice(0, limit).map(toChatMessage);
  const nextCursor = rows.length > limit ? String(items.at(-1)[cursorField]) : null;
  return { items, nextCursor, revision };
}

/**
 * Returns `loadPage(options)`. After a restart a whole room requests the same page at once, so
 * concurrent calls with equal options, which include the room's revision, share one query.
 */
export function createPageLoader(database) {
  const shareCall = createSingleFlight();
  return (options) => shareCall(JSON.stringify(options), () => queryPage(database, options));
}
