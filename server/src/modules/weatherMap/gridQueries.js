export function findGridVersion(database) {
  return database('weatherGrid').whereNotNull('version').first('version', 'fetchedAt');
}

export function findRefreshState(database) {
  return database('weatherGrid').first('refreshStartedAt', 'pointFetchTimesMs');
}

/**
 * Records the start of a refresh and returns true, unless another has started since the caller
 * read `previousStartTime`, which is null when there was no row.
 */
export async function claimRefresh(database, { previousStartTime, currentTime }) {
  const claimedRows = await database('weatherGrid')
    .insert({ refreshStartedAt: currentTime })
    .onConflict('id')
    .merge()
    .where('weatherGrid.refreshStartedAt', previousStartTime)
    .returning('id');
  return claimedRows.length > 0;
}

export async function updateGrid(database, { pointFetchTimesMs, ...changes }) {
  await database('weatherGrid').update({
    ...changes,
    pointFetchTimesMs: JSON.stringify(pointFetchTimesMs),
  });
}

export function listGridHours(database, epochHours) {
  return database('weatherGridHours').whereIn('epochHour', epochHours);
}

export async function listEpochHoursFrom(database, firstEpochHour, limit) {
  const rows = await database('weatherGridHours')
    .select('epochHour')
    .where('epochHour', '>=', firstEpochHour)
    .orderBy('epochHour')
    .limit(limit);
  return rows.map((row) => row.epochHour);
}

export async function upsertGridHours(database, gridHours) {
  await database('weatherGridHours').insert(gridHours).onConflict('epochHour').merge();
}

export async function deleteGridHoursBefore(database, epochHour) {
  await database('weatherGridHours').where('epochHour', '<', epochHour).delete();
}
