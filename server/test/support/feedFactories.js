import { createFeedBookingSource } from '../../src/adapters/bookingSource/feedBookingSource.js';
import { createTestCampsite } from './campsiteFactories.js';
import { testServer } from './testServer.js';

/** Each of `events` is the list of a VEVENT's content lines. */
export function createICalendar(...events) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

export async function createCampsiteWithFeeds(feeds) {
  const campsite = await createTestCampsite();
  await testServer.bookingFeedService.replaceFeeds(campsite.id, feeds);
  return campsite;
}

/** Returns the real BookingSource, allowed to reach the test's loopback servers. */
export function createTestFeedSource(options) {
  return createFeedBookingSource({ ...testServer, allowedAddresses: ['127.0.0.1'], ...options });
}
