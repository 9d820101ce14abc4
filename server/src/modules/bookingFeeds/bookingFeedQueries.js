export function listFeeds(database, campsiteId) {
  return database('bookingFeeds').where({ campsiteId }).orderBy('id');
}

export async function replaceFeeds(transaction, campsiteId, feeds) {
  // Without the lock, two concurrent replacements would both insert their feeds.
  await transaction('campsites').where({ id: campsiteId }).select('id').forNoKeyUpdate();
  await transaction('bookingFeeds').where({ campsiteId }).delete();
  if (feeds.length === 0) return;
  await transaction('bookingFeeds').insert(feeds.map((feed) => ({ ...feed, campsiteId })));
}

export async function updateEmptySince(database, feedId, emptySince) {
  await database('bookingFeeds').where({ id: feedId }).update({ emptySince });
}
