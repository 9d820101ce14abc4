/** Serializes the reports and reviews of one target until the transaction ends. */
export async function lockTarget(transaction, targetId) {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [
    `report:${targetId}`,
  ]);
}

export function findCase(database, conditions) {
  return database('reportCases').where(conditions).first();
}

export async function insertCase(database, reportCase) {
  const [row] = await database('reportCases').insert(reportCase).returning('*');
  return row;
}

export async function updateCaseStatus(database, caseId, { status, statusChangedAt }) {
  await database('reportCases').where({ id: caseId }).update({ status, statusChangedAt });
}

/** Returns the reporter's open report in the case, or else a resolved one. */
export function findReport(database, { caseId, reporterId }) {
  return database('reports')
    .where({ caseId, reporterId })
    .orderByRaw("status = 'open' desc")
    .first();
}

export async function insertReport(database, report) {
  const [row] = await database('reports').insert(report).returning('*');
  return row;
}

/** Deleted accounts do not count, since their owners can sign in again as new members. */
export async function countOpenReporters(database, caseId) {
  const { reporterCount } = await database('reports')
    .join('users', 'users.id', 'reports.reporterId')
    .where({ caseId, status: 'open', 'users.deletedAt': null })
    .countDistinct({ reporterCount: 'reporterId' })
    .first();
  return reporterCount;
}
