// Process liveness is not business time, so these queries use the database's clock.
const EXPIRED_CONDITION = "updated_at < now() - interval '15 seconds'";

export async function saveProcessCounts(database, processId, countsByCampsiteId) {
  await database('chatPresence')
    .insert({ processId, countsByCampsiteId, updatedAt: database.fn.now() })
    .onConflict('processId')
    .merge();
}

/** Removes the rows of processes that have stopped. */
export async function deleteExpiredProcessCounts(database) {
  await database('chatPresence').whereRaw(EXPIRED_CONDITION).delete();
}

export async function listProcessCounts(database) {
  const rows = await database('chatPresence').select('countsByCampsiteId');
  return rows.map((row) => row.countsByCampsiteId);
}
