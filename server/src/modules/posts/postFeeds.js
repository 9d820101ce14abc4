import { createPage, decodeCursor } from '../../database/pagination.js';
import { addDuration } from '../../utils/seoulTime.js';
import { toPhoto } from '../photos/photoResources.js';
import * as feedQueries from './feedQueries.js';

const POPULAR_PERIOD_DAYS = 7;

/** The list operations of postService. The number of queries does not depend on `limit`. */
export function createPostFeeds({ database, clock, campsiteService }) {
  async function getLatestPage(filters, cursor, limit) {
    const after = decodeCursor(cursor, ['integer']);
    const listRows = filters.query ? feedQueries.searchLatestPosts : feedQueries.listLatestPosts;
    const rows = await listRows(database, filters, { after, limit: limit + 1 });
    return createPage(rows, limit, (row) => [row.sequenceNumber]);
  }

  /** The cursor carries the time of page 1, so that later likes move no post across pages. */
  async function getPopularPage(filters, cursor, limit) {
    const sortKey = decodeCursor(cursor, ['timestamp', 'integer', 'integer']);
    const rankedAt = sortKey ? new Date(sortKey[0]) : clock.getCurrentTime();
    const rows = await feedQueries.listPopularPosts(database, filters, {
      periodStart: addDuration(rankedAt, { days: -POPULAR_PERIOD_DAYS }),
      rankedAt,
      after: sortKey?.slice(1),
      limit: limit + 1,
    });
    return createPage(rows, limit, (row) => [rankedAt, row.score, row.sequenceNumber]);
  }

  async function listPosts({ sort, cursor, limit, query, ...otherFilters }) {
    const filters = { ...otherFilters, query: query?.trim() };
    const getPage = sort === 'popular' ? getPopularPage : getLatestPage;
    const { items: rows, nextCursor } = await getPage(filters, cursor, limit);
    const items = rows.map(({ score, sequenceNumber, ...summary }) => ({
      ...summary,
      photos: summary.photos.map(toPhoto),
    }));
    return { items, nextCursor };
  }

  return {
    listPosts,

    listOwnPosts(userId, { cursor, limit }) {
      return listPosts({ viewerId: userId, isOwn: true, cursor, limit });
    },

    async listCampsitePosts(campsiteId, { viewerId, cursor, limit }) {
      const page = await listPosts({ campsiteId, viewerId, cursor, limit });
      // Only an empty page can mean that the campsite does not exist.
      if (page.items.length === 0) await campsiteService.getCampsite(campsiteId);
      return page;
    },
  };
}
