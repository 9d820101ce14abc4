import { isUndefined, omitBy } from 'lodash-es';
import { prepareQuery } from '../../database/preparedQueries.js';
import { IS_AUTHOR_BLOCKED, selectPostSummaries } from './postQueries.js';
import { createTsquery } from './postSearch.js';

const SEARCH_SCAN_ROW_COUNT = 2500;

function applyFilters(builder, filters) {
  const { viewerId, kind, topic, campsiteId, maxCookMinutes, query, isOwn } = filters;
  builder.where(omitBy({ kind, topic, campsiteId }, isUndefined));
  builder.where(isOwn ? { userId: viewerId } : { hidden: false });
  if (maxCookMinutes) builder.where('cookMinutes', '<=', maxCookMinutes);
  if (query) builder.whereRaw('search_vector @@ ?::tsquery', [createTsquery(query)]);
  if (viewerId) builder.whereRaw(`not ${IS_AUTHOR_BLOCKED}`, [viewerId]);
}

function applyLatestPage(builder, filters, { after, limit }) {
  builder.modify(applyFilters, filters).limit(limit);
  if (after) builder.whereRaw('sequence_number < ?', after);
}

function selectNewestFirst(database, viewerId) {
  return selectPostSummaries(database, viewerId)
    .select('sequenceNumber')
    .orderBy('sequenceNumber', 'desc');
}

/** Returns summaries with their `sequenceNumber`. `page` is `{ after, limit }`; `after` is a sort key. */
export function listLatestPosts(database, filters, page) {
  return selectNewestFirst(database, filters.viewerId)
    .modify(applyLatestPage, filters, page)
    .modify(prepareQuery);
}

/**
 * Returns the result of listLatestPosts for `filters.query`. The planner overestimates the matches
 * of a rare prefix and would scan the whole table in order. So the ordered scan is bounded, and a
 * query that it cannot satisfy is rare enough for the GIN index.
 */
export function searchLatestPosts(database, filters, page) {
  const scanStart =
    page.after?.[0] ?? database('posts').where('kind', filters.kind).max('sequenceNumber');
  const scanEnd = database.raw(`? - ${SEARCH_SCAN_ROW_COUNT}`, [scanStart]);
  const selectIds = () => database('posts').select('id').modify(applyLatestPage, filters, page);

  const recentIds = selectIds()
    .where('sequenceNumber', '>=', scanEnd)
    .orderBy('sequenceNumber', 'desc');
  // No index covers the expression, which leaves the planner only the GIN index.
  const olderIds = selectIds()
    .whereRaw('sequence_number + 0 < ?', [scanEnd])
    .orderByRaw('sequence_number + 0 desc');
  // PostgreSQL runs the second query only when the first does not fill the page. The statement is
  // not prepared, because the best plan depends on the words.
  return selectNewestFirst(database, filters.viewerId).whereRaw('id in (? union all ? limit ?)', [
    recentIds,
    olderIds,
    page.limit,
  ]);
}

/** The net number of likes that each post has gained since `:rankedAt`. */
const LIKE_CHANGES_JOIN = `
  left join (
    select post_id,
      count(*) filter (where created_at > :rankedAt)
        - count(*) filter (where removed_at > :rankedAt) as like_change
    from post_likes
    where created_at > :rankedAt or removed_at > :rankedAt
    group by post_id
  ) like_changes on post_id = posts.id`;
const SCORE = 'like_count - coalesce(like_change, 0)';

/**
 * Returns the summaries of the posts created from `periodStart` to `rankedAt`, with their
 * `sequenceNumber` and `score`. The score is the like count at `rankedAt`.
 */
export function listPopularPosts(database, filters, { periodStart, rankedAt, after, limit }) {
  const ranking = database('posts')
    .select('id', database.raw(`${SCORE} as score`))
    .joinRaw(LIKE_CHANGES_JOIN, { rankedAt })
    .modify(applyFilters, filters)
    .whereBetween('createdAt', [periodStart, rankedAt])
    .orderByRaw('score desc, sequence_number desc')
    .limit(limit);
  if (after) ranking.whereRaw(`(${SCORE}, sequence_number) < (?, ?)`, after);

  return selectPostSummaries(database, filters.viewerId)
    .select('score', 'sequenceNumber')
    .join(ranking.as('ranking'), 'ranking.id', 'posts.id')
    .orderByRaw('score desc, sequence_number desc')
    .modify(prepareQuery);
}
