import { acquireTransactionLock } from '../../database/locks.js';
import { prepareQuery } from '../../database/preparedQueries.js';
import { createAuthorSubquery } from '../../database/subqueries.js';

const REPORTED_AUTHOR_SUBQUERY = `(
  select json_build_object(
    'id', id, 'nickname', nickname, 'role', role, 'isSuspended', suspended_at is not null,
    'hiddenContentCount',
    (select count(*) from report_cases where author_id = users.id and status = 'hidden'))
  from users where id = report_cases.author_id and deleted_at is null)`;

/** Most frequent first. A case that was reopened counts only its new reports. */
const REASONS_SUBQUERY = `(
  select coalesce(json_agg(
    json_build_object('reason', reason, 'reportCount', count) order by count desc, reason), '[]')
  from (
    select reason, count(*) from reports
    where case_id = report_cases.id and (reports.status = 'open' or report_cases.status <> 'open')
    group by reason
  ) as reason_counts)`;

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
    .select('id', 'targetType', 'targetId', 'status', 'statusChangedAt', {
      moderator: database.raw(createAuthorSubquery('report_cases.moderator_id')),
      author: database.raw(REPORTED_AUTHOR_SUBQUERY),
      reasons: database.raw(REASONS_SUBQUERY),
    })
    .where({ status })
    .orderBy('statusChangedAt', order)
    .orderBy('id', order)
    .limit(limit);
  if (sortKey) query.whereRaw(`(status_changed_at, id) ${operator} (?, ?)`, sortKey);
  return prepareQuery(query);
}

export async function countOpenCases(database) {
  const [{ count }] = await database('reportCases').where({ status: 'open' }).count();
  return count;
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
