import { pick, uniqBy } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';
import * as bookingFeedQueries from './bookingFeedQueries.js';

function normalizeFeed({ kind, url, zone }, index) {
  // Calendar exports are often offered as webcal: links, which stand for https:.
  const feedUrl = URL.parse(url.trim().replace(/^webcal:/i, 'https:'));
  if (!['http:', 'https:'].includes(feedUrl?.protocol)) {
    // The value stays out of the message because a feed URL can hold a secret.
    throw new ApiError('url_invalid', `items[${index}].url must be an http or https URL`);
  }
  return {
    kind,
    url: feedUrl.href,
    zone: kind === 'icalendar' ? normalizeRequiredText(`items[${index}].zone`, zone ?? '') : null,
  };
}

export function createBookingFeedService({ database, campsiteService, moderationService }) {
  return {
    async listFeeds(campsiteId) {
      await campsiteService.getCampsite(campsiteId);
      const rows = await bookingFeedQueries.listFeeds(database, campsiteId);
      return rows.map((row) => pick(row, ['kind', 'url', 'zone']));
    },

    /** Stores a repeated URL once, so that its pitches are not counted twice. */
    async replaceFeeds(campsiteId, requestedFeeds, moderatorId) {
      await campsiteService.getCampsite(campsiteId);
      const feeds = uniqBy(requestedFeeds.map(normalizeFeed), 'url');
      await database.transaction(async (transaction) => {
        await bookingFeedQueries.replaceFeeds(transaction, campsiteId, feeds);
        await moderationService.recordAction(transaction, {
          kind: 'editCampsite',
          moderatorId,
          campsiteId,
          changedFields: ['bookingFeeds'],
        });
      });
      return feeds;
    },
  };
}
