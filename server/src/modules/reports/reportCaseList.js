import { compact, groupBy, map, pick, sumBy } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import * as reportQueries from './reportQueries.js';

const MAX_REASON_COUNT = 10;

export function toCampsiteReference(campsite) {
  return campsite ? pick(campsite, ['id', 'name']) : null;
}

function toReportedContent(target, { usersById, campsitesById, postsById }) {
  const post = postsById.get(target.postId);
  return {
    ...pick(target, ['text', 'photos', 'isHidden']),
    post: post ? pick(post, ['id', 'title', 'isHidden']) : null,
    campsite: toCampsiteReference(campsitesById.get(target.campsiteId)),
    context: target.context.map(({ authorId, text }) => ({
      author: usersById.get(authorId) ?? null,
      text,
    })),
  };
}

function toReportCase(row, relations) {
  const target = relations.targetsById.get(row.targetId);
  const reasonCounts = relations.reasonCountsByCaseId[row.id] ?? [];
  return {
    ...pick(row, ['id', 'targetType', 'targetId', 'status', 'statusChangedAt']),
    moderator: relations.usersById.get(row.moderatorId) ?? null,
    author: relations.authors.find((author) => author.id === row.authorId) ?? null,
    content: target ? toReportedContent(target, relations) : null,
    reportCount: sumBy(reasonCounts, 'reportCount'),
    reasons: reasonCounts
      .slice(0, MAX_REASON_COUNT)
      .map(({ reason, reportCount }) => ({ reason, reportCount })),
  };
}

/** Returns `listCases`, whose number of queries does not depend on the page size. */
export function createReportCaseList({ database, userService, campsiteService }, reportTargets) {
  async function getRelations(rows, status) {
    const reportConditions = status === 'open' ? { status } : {};
    const [targetsById, reasonCounts, authors] = await Promise.all([
      reportTargets.getTargetsById(database, rows),
      reportQueries.listReasonCounts(database, map(rows, 'id'), reportConditions),
      reportQueries.listReportedAuthors(database, map(rows, 'authorId')),
    ]);
    const targets = [...targetsById.values()];
    const contextAuthorIds = targets.flatMap((target) => map(target.context, 'authorId'));
    const postReferences = compact(map(targets, 'postId')).map((targetId) => ({
      targetType: 'post',
      targetId,
    }));
    const [usersById, campsitesById, postsById] = await Promise.all([
      userService.getAuthorsById([...map(rows, 'moderatorId'), ...contextAuthorIds]),
      campsiteService.getCampsiteSummariesById(map(targets, 'campsiteId')),
      reportTargets.getTargetsById(database, postReferences),
    ]);
    const reasonCountsByCaseId = groupBy(reasonCounts, 'caseId');
    return { targetsById, reasonCountsByCaseId, authors, usersById, campsitesById, postsById };
  }

  return async function listCases({ status, cursor, limit }) {
    const sortKey = decodeCursor(cursor, ['timestamp', 'id']);
    const rows = await reportQueries.listCases(database, { status, sortKey, limit: limit + 1 });
    const page = createPage(rows, limit, (row) => [row.statusChangedAt, row.id]);
    const relations = await getRelations(page.items, status);
    return { ...page, items: page.items.map((row) => toReportCase(row, relations)) };
  };
}
