import ICAL from 'ical.js';
import { attempt, isError, pick } from 'lodash-es';
import { DateTime } from 'luxon';
import { addDays, isAvailabilityList } from '../../modules/availability/availabilityRules.js';
import { getSeoulDate, SEOUL_TIME_ZONE } from '../../utils/seoulTime.js';

// The errors of JSON.parse and ical.js quote the body, which can hold guests' names. Each parser
// replaces them with an error that is safe to log.

export function parseJsonFeed(text) {
  const availability = attempt(JSON.parse, text)?.availability;
  if (!isAvailabilityList(availability)) {
    throw new Error('The body must be JSON: { "availability": [{ "date", "zone", "freeCount" }] }');
  }
  return availability.map((night) => pick(night, ['date', 'zone', 'freeCount']));
}

function toSeoulDate(time, timeZoneName = SEOUL_TIME_ZONE) {
  if (time.isDate) return time.toString();
  if (time.zone !== ICAL.Timezone.localTimezone) return getSeoulDate(time.toJSDate());

  // ical.js treats a TZID without a VTIMEZONE as floating time.
  const dateTime = DateTime.fromISO(time.toString(), { zone: timeZoneName });
  if (!dateTime.isValid) throw new Error('TZID must be an IANA name or have a VTIMEZONE');
  return getSeoulDate(dateTime.toJSDate());
}

function toBooking(component) {
  const event = new ICAL.Event(component, { exceptions: [] });
  const timeZoneName = component.getFirstProperty('dtstart').getParameter('tzid');
  const checkIn = toSeoulDate(event.startDate, timeZoneName);
  const endDate = toSeoulDate(event.endDate, timeZoneName);
  return {
    checkIn,
    // An event within one day occupies that night.
    checkOut: endDate > checkIn ? endDate : addDays(checkIn, 1),
    isCancelled: component.getFirstPropertyValue('status')?.toUpperCase() === 'CANCELLED',
    isRecurring: event.isRecurring(),
  };
}

function listBookings(text) {
  const calendar = ICAL.Component.fromString(text);
  if (calendar.name !== 'vcalendar') throw new Error('The root component must be VCALENDAR');
  return calendar.getAllSubcomponents('vevent').map(toBooking);
}

/** Returns each event as `{ checkIn, checkOut, isCancelled }`, in Seoul dates. */
export function parseICalendarFeed(text) {
  const bookings = attempt(listBookings, text);
  if (isError(bookings)) throw new Error('The body must be a complete, valid iCalendar object');
  if (bookings.some(({ isRecurring }) => isRecurring)) {
    throw new Error('An event has RRULE or RDATE, which is not supported');
  }
  return bookings;
}
