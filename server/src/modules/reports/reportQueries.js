import { acquireTransactionLock } from '../../database/locks.js';

/** Serializes the reports and reviews of one target until the transaction ends. */
export function lockTarget(transaction, targetId) {
  return acquireTransactionLock(transaction, `report:${targetId}`);
}

export function findCase(database, conditions) {
  return database('reportCases').where(conditions).first();
}

export async function insertCase(database, reportCase) {
  const [row] = await database('reportCases').insert(reportCase).returning('*');
  return row;
}

export async function updateCase(database, caseId, changes) {
  await database('reportCases').where({ id: caseId }).update(changes);
}

/** Open cases come oldest first, and the others newest first. `sortKey` is the last row's. */
export function listCases(database, { status, sortKey, limit }) {
  const [order, operator] = status === 'open' ? ['asc', '>'] : ['desc', '<'];
  const query = database('reportCases')
    .where({ status })
    .orderBy('statusChangedAt', order)
    .orderBy('id', order)
    .limit(limit);
  return sortKey ? query.whereRaw(`(status_changed_at, id) ${operator} (?, ?)`, sortKey) : query;
}

export async function countOpenCases(database) {
  const [{ count }] = await database('reportCases').where({ status: 'open' }).count();
  return count;
}

export function listReportedAuthors(database, userIds) {
  const hiddenContentCount = database('reportCases')
    .count()
    .where({ authorId: database.ref('users.id'), status: 'hidden' });
  return database('users')
    .select('id', 'nickname', 'role', {
      isSuspended: database.raw('suspended_at is not null'),
      hiddenContentCount,
    })
    .whereRaw('id = any(?)', [userIds])
    .where({ deletedAt: null });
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

export async function resolveReports(database, caseId) {
  await database('reports').where({ caseId, status: 'open' }).update({ status: 'resolved' });
}

/** Deleted accounts do not count, since their owners can sign in again as new members. */
export async function countOpenReporters(database, caseId) {
  const [{ count }] = await database('reports')
    .join('users', 'users.id', 'reports.reporterId')
    .where({ caseId, status: 'open', 'users.deletedAt': null })
    .countDistinct('reporterId');
  return count;
}

/** Counts the reports that match `conditions` by case and reason, most frequent first. */
export function listReasonCounts(database, caseIds, conditions) {
  return database('reports')
    .select('caseId', 'reason')
    .count({ reportCount: '*' })
    .whereRaw('case_id = any(?)', [caseIds])
    .where(conditions)
    .groupBy('caseId', 'reason')
    .orderBy('reportCount', 'desc')
    .orderBy('reason');
}
