export function findForecast(database, point) {
  return database('forecasts').where(point).first();
}

/**
 * Marks `point` as refreshing and returns true, unless a refresh has started since the caller read
 * `previousStartTime`, which is null when there was no row.
 */
export async function claimRefresh(database, point, { previousStartTime, currentTime }) {
  const rows = await database('forecasts')
    .insert({ ...point, refreshStartedAt: currentTime, isRefreshing: true })
    .onConflict(['lat', 'lng'])
    .merge(['refreshStartedAt', 'isRefreshing'])
    .where('forecasts.refreshStartedAt', previousStartTime)
    .returning('lat');
  return rows.length > 0;
}

/** Without `steps`, the previous forecast stays. */
export async function finishRefresh(database, point, { steps, fetchedAt } = {}) {
  await database('forecasts')
    .where(point)
    .update({ steps: steps && JSON.stringify(steps), fetchedAt, isRefreshing: false });
}

export async function deleteForecastsUnusedSince(database, time) {
  await database('forecasts').where('refreshStartedAt', '<', time).delete();
}
