/** Waits until no other transaction holds `lockKey`, and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction, lockKey) {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [lockKey]);
}
