import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { times } from 'lodash-es';
import { DAY_MS } from '../../utils/seoulTime.js';

export const MAX_CHECK_IN_LEAD_DAYS = 180;
const MAX_NIGHT_COUNT = 7;

/** Checks for `{ date, zone, freeCount }[]`, where a null freeCount means unknown. */
export const isAvailabilityList = addFormats(new Ajv()).compile({
  type: 'array',
  items: {
    type: 'object',
    required: ['date', 'zone', 'freeCount'],
    properties: {
      date: { type: 'string', format: 'date' },
      zone: { type: 'string', maxLength: 60, pattern: '^[^\\p{Cc}\\p{Cs}]+$' },
      freeCount: { type: 'integer', minimum: 0, maximum: 100_000, nullable: true },
    },
  },
});

/** Calendar dates are YYYY-MM-DD strings, which parse as UTC, where every day has 24 hours. */
export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the nights from checkIn up to, and not including, the checkout day. */
export function listStayDates({ checkIn, nights }) {
  return times(nights, (index) => addDays(checkIn, index));
}

/** Returns every night that an alert created on currentDate can cover. */
export function listCalendarDates(currentDate) {
  return listStayDates({ checkIn: currentDate, nights: MAX_CHECK_IN_LEAD_DAYS + MAX_NIGHT_COUNT });
}
