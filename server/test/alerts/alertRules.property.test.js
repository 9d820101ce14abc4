import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNightEndTime } from '../../src/modules/alerts/deliveryRules.js';
import { getDueOpeningEvent } from '../../src/modules/alerts/openingRules.js';
import {
  getStayAvailability,
  getVacancyTransition,
  indexAvailability,
  POLL_INTERVAL_MS,
} from '../../src/modules/alerts/vacancyRules.js';

fc.configureGlobal({ seed: 20270514, numRuns: 300 });

const HOUR_MS = 3_600_000;
const POLLS_PER_30_MINUTES = 6;
const DATES = ['2027-06-29', '2027-06-30', '2027-07-01'];
const ANY_ZONE_ALERT = { checkIn: DATES[0], nights: DATES.length, zone: null };

const nightCounts = fc.array(fc.constantFrom(null, 0, 1, 2), { minLength: 3, maxLength: 3 });
const countsByZone = fc.record({ A: nightCounts, B: nightCounts, C: nightCounts });
const pollResults = fc.array(fc.constantFrom(0, 1), { maxLength: 60, size: 'max' });
const instant = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});

function observeStay(alert, freeCountsByZone) {
  const availability = Object.entries(freeCountsByZone).flatMap(([zone, freeCounts]) =>
    freeCounts.map((freeCount, index) => ({ date: DATES[index], zone, freeCount })),
  );
  return getStayAvailability(alert, indexAvailability(availability));
}

/** Returns the indexes of the polls that trigger an alert whose baseline is full. */
function listTriggerIndexes(freeCounts) {
  const alert = { status: 'active', hasSeenFull: true };
  const triggerIndexes = [];
  for (const [index, freeCount] of freeCounts.entries()) {
    const currentTime = new Date(index * POLL_INTERVAL_MS);
    Object.assign(alert, getVacancyTransition(alert, freeCount, currentTime));
    if (alert.isNewVacancy) {
      alert.triggeredAt = currentTime;
      triggerIndexes.push(index);
    }
  }
  return triggerIndexes;
}

test('a stay is free exactly when one zone is free on every night', () => {
  fc.assert(
    fc.property(countsByZone, (counts) => {
      const hasFreeZone = Object.values(counts).some((zone) => zone.every((count) => count > 0));

      expect(observeStay(ANY_ZONE_ALERT, counts)?.freeCount > 0).toBe(hasFreeZone);
    }),
  );
});

test('other zones never affect an alert for one zone', () => {
  fc.assert(
    fc.property(countsByZone, (counts) => {
      const alert = { ...ANY_ZONE_ALERT, zone: 'A' };

      expect(observeStay(alert, counts)).toEqual(observeStay(alert, { A: counts.A }));
    }),
  );
});

test('a stay is never full while the zone of its last vacancy is unknown', () => {
  fc.assert(
    fc.property(countsByZone, (counts) => {
      const alert = { ...ANY_ZONE_ALERT, freeZone: 'A' };

      expect(observeStay(alert, { ...counts, A: [1, null, 1] })?.freeCount).not.toBe(0);
    }),
  );
});

test('the first free poll triggers, and no full poll does', () => {
  fc.assert(
    fc.property(pollResults, (freeCounts) => {
      const triggerIndexes = listTriggerIndexes(freeCounts);

      expect(triggerIndexes[0] ?? -1).toBe(freeCounts.indexOf(1));
      expect(triggerIndexes.map((index) => freeCounts[index])).not.toContain(0);
    }),
  );
});

test('two triggers are separated by 30 minutes and by a full poll', () => {
  fc.assert(
    fc.property(pollResults, (freeCounts) => {
      const triggerIndexes = listTriggerIndexes(freeCounts);

      for (const [position, index] of triggerIndexes.slice(1).entries()) {
        const previousIndex = triggerIndexes[position];
        expect(index - previousIndex).toBeGreaterThanOrEqual(POLLS_PER_30_MINUTES);
        expect(freeCounts.slice(previousIndex, index)).toContain(0);
      }
    }),
  );
});

test('after any history, a vacancy that lasts 30 minutes triggers exactly once', () => {
  fc.assert(
    fc.property(pollResults, (history) => {
      const freeCounts = [...history, 0, ...Array(POLLS_PER_30_MINUTES).fill(1)];

      const laterIndexes = listTriggerIndexes(freeCounts).filter((index) => index > history.length);

      expect(laterIndexes).toHaveLength(1);
    }),
  );
});

test('exactly the times from 22:00 to 07:00 in Seoul are deferred, to the next 07:00', () => {
  fc.assert(
    fc.property(instant, (time) => {
      // Seoul's night is 13:00 to 22:00 UTC, within one UTC date.
      const isNight = time.getUTCHours() >= 13 && time.getUTCHours() < 22;
      const expectedEndTime = isNight ? new Date(new Date(time).setUTCHours(22, 0, 0, 0)) : null;

      expect(getNightEndTime(time)).toEqual(expectedEndTime);
    }),
  );
});

test('an opening alert is reminded once if and only if it is 24 hours old at the opening', () => {
  fc.assert(
    fc.property(instant, fc.integer({ min: 1, max: 48 }), (createdAt, leadHours) => {
      const getTime = (hourCount) => new Date(createdAt.getTime() + hourCount * HOUR_MS);
      const alert = { createdAt, opensAt: getTime(leadHours), notifiedOpensAt: null };
      const events = [];

      for (let hourCount = 0; hourCount <= leadHours; hourCount += 1) {
        const event = getDueOpeningEvent(alert, getTime(hourCount));
        if (event === null) continue;
        events.push(event);
        alert.notifiedOpensAt = alert.opensAt;
      }

      expect(events).toEqual(leadHours >= 24 ? ['opening_reminder', 'opening'] : ['opening']);
    }),
  );
});
