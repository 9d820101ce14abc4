/**
 * Sends `payload` to every server process that listens on `channel`.
 * Inside a transaction, PostgreSQL delivers it on commit. The JSON must be under 8,000 bytes.
 */
export async function publishEvent(database, channel, payload) {
  await database.raw('select pg_notify(?, ?)', [channel, JSON.stringify(payload)]);
}
