export function findCalendar(database, campsiteId) {
  return database('availabilityCalendars').where({ campsiteId }).first();
}

export async function findAttemptTime(database, campsiteId) {
  const row = await database('availabilityCalendars').where({ campsiteId }).first('attemptedAt');
  return row?.attemptedAt;
}

/** A null `availability` records a failed attempt and keeps the stored nights. */
export async function upsertCalendar(database, { campsiteId, availability, attemptedAt }) {
  const result = availability && {
    availability: JSON.stringify(availability),
    checkedAt: attemptedAt,
  };
  const [row] = await database('availabilityCalendars')
    .insert({ campsiteId, attemptedAt, isStale: availability === null, ...result })
    .onConflict('campsiteId')
    .merge()
    .returning('*');
  return row;
}
