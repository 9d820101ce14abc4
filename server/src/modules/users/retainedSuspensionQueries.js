import { hash } from 'node:crypto';

// A retained suspension outlives its deleted account, and applies to the owner's next account.

function createKey(authProviderId) {
  return { authProviderIdHash: hash('sha256', authProviderId) };
}

export async function insertSuspension(database, authProviderId, accountDeletedAt) {
  await database('retainedSuspensions')
    .insert({ ...createKey(authProviderId), accountDeletedAt })
    .onConflict()
    .ignore();
}

/** Returns whether a suspension was retained for `authProviderId`. */
export async function deleteSuspension(database, authProviderId) {
  const rowCount = await database('retainedSuspensions').where(createKey(authProviderId)).delete();
  return rowCount > 0;
}

export async function deleteSuspensionsBefore(database, time) {
  await database('retainedSuspensions').where('accountDeletedAt', '<', time).delete();
}
