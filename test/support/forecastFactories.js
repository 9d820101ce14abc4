import { addHours } from 'date-fns/addHours';
import times from 'lodash/times';

const FIRST_HOUR_TIME = '2027-05-14T10:00:00+09:00';

/** Returns 72 calm, dry hours from 10:00 on the test day, changed by `fieldsByIndex`. */
export function createTestHours(fieldsByIndex = {}) {
  return times(72, (index) => ({
    time: addHours(FIRST_HOUR_TIME, index).toISOString(),
    windSpeed: 2.1,
    windDirection: 315,
    windGust: 3.4,
    precipMm: 0,
    tempC: 17,
    ...fieldsByIndex[index],
  }));
}

/** Returns a Forecast fetched at 09:45. `hours` is the argument of createTestHours. */
export function createTestForecast({ hours, ...fields } = {}) {
  return {
    hourlyForecasts: createTestHours(hours),
    dailyForecasts: times(7, (index) => ({
      date: `2027-05-${14 + index}`,
      maxWindSpeed: 2.1,
      maxWindGust: 3.4,
      precipMm: 0,
      minTempC: 17,
      maxTempC: 17,
    })),
    fetchedAt: '2027-05-14T00:45:00.000Z',
    isStale: false,
    ...fields,
  };
}
