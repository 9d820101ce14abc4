/** Adds one request to the count of `scope` on `utcDate`, and returns the new count. */
export async function incrementRequestCount(database, { utcDate, scope }) {
  const [{ requestCount }] = await database('windyRequestCounts')
    .insert({ utcDate, scope, requestCount: 1 })
    .onConflict(['utcDate', 'scope'])
    .merge({ requestCount: database.raw('windy_request_counts.request_count + 1') })
    .returning('requestCount');
  return requestCount;
}

export async function deleteRequestCountsBefore(database, utcDate) {
  await database('windyRequestCounts').where('utcDate', '<', utcDate).delete();
}
