import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { parseICalendarFeed } from '../../src/adapters/bookingSource/feedParsers.js';
import {
  createPitchAvailability,
  mergeAvailability,
} from '../../src/adapters/bookingSource/feedRules.js';
import { createICalendar } from '../support/feedFactories.js';

const DATES = ['2027-06-03', '2027-06-04', '2027-06-05', '2027-06-06'];
const TWO_NIGHTS = ['DTSTART;VALUE=DATE:20270604', 'DTEND;VALUE=DATE:20270606'];

test.each([
  ['DTEND is exclusive', TWO_NIGHTS, [1, 0, 0, 1]],
  ['a DATE event without DTEND lasts one day', ['DTSTART;VALUE=DATE:20270604'], [1, 0, 1, 1]],
  ['DURATION sets the end', ['DTSTART;VALUE=DATE:20270604', 'DURATION:P3D'], [1, 0, 0, 0]],
  ['CANCELLED is free', [...TWO_NIGHTS, 'STATUS:CANCELLED'], [1, 1, 1, 1]],
  ['TRANSPARENT is occupied', [...TWO_NIGHTS, 'TRANSP:TRANSPARENT'], [1, 0, 0, 1]],
  [
    'UTC instants convert to Seoul dates',
    ['DTSTART:20270603T150000Z', 'DTEND:20270604T150000Z'],
    [1, 0, 1, 1],
  ],
  [
    'a TZID converts to Seoul dates',
    ['DTSTART;TZID=Europe/Paris:20270603T200000', 'DTEND;TZID=Europe/Paris:20270604T200000'],
    [1, 0, 1, 1],
  ],
  [
    'floating times are Seoul times',
    ['DTSTART:20270604T230000', 'DTEND:20270605T110000'],
    [1, 0, 1, 1],
  ],
])('%s', (_description, eventLines, expectedFreeCounts) => {
  const bookings = parseICalendarFeed(createICalendar(eventLines));

  const availability = createPitchAvailability('A', DATES, bookings);

  expect(map(availability, 'freeCount')).toEqual(expectedFreeCounts);
});

test.each([
  ['HTML', '<!doctype html><title>Sign in</title>'],
  ['an empty body', ''],
  ['a truncated body', createICalendar(TWO_NIGHTS).replace('END:VCALENDAR', '')],
  ['an event without DTSTART', createICalendar(['SUMMARY:Reserved'])],
  ['a recurring event', createICalendar([...TWO_NIGHTS, 'RRULE:FREQ=WEEKLY'])],
])('refuses %s', (_description, text) => {
  expect(() => parseICalendarFeed(text)).toThrow();
});

test.each([
  [[1, 1, 0], 2],
  [[0, 0], 0],
  [[1, null], 1],
  [[0, null], null],
])('pitches with free counts %j give their zone %j', (freeCounts, expectedFreeCount) => {
  const pitches = freeCounts.map((freeCount) => ({ date: DATES[0], zone: 'A', freeCount }));

  expect(map(mergeAvailability(pitches), 'freeCount')).toEqual([expectedFreeCount]);
});
