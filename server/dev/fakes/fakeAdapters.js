import { createFakeBookingSource } from './fakeBookingSource.js';
import { createFakePushSender } from './fakePushSender.js';
import { createFakeWindyClient } from './fakeWindyClient.js';

export function createFakeAdapters({ database, clock }) {
  return {
    windyClient: createFakeWindyClient({ clock }),
    bookingSource: createFakeBookingSource({ database }),
    pushSender: createFakePushSender({ clock }),
  };
}
