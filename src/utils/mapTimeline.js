import { millisecondsInHour } from 'date-fns/constants';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { getSeoulDate } from './seoulTime';

export function getHourStartMs(epochHour) {
  return epochHour * millisecondsInHour;
}

export function getHourDate(epochHour) {
  return getSeoulDate(getHourStartMs(epochHour));
}

/**
 * Returns `{ date, stepCount }` for each Seoul date on the slider, which has one step fewer than
 * the forecast has hours.
 * @param {import('../services/apiTypes').MapForecast} forecast
 */
export function listTimelineDays({ firstEpochHour, hourCount }) {
  const stepCountsByDate = countBy(
    range(firstEpochHour, firstEpochHour + hourCount - 1),
    getHourDate,
  );
  return Object.entries(stepCountsByDate).map(([date, stepCount]) => ({ date, stepCount }));
}
