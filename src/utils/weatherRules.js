import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import { getSeoulDate, getSeoulHour } from './seoulTime';

/** @import { Forecast, WeatherHour } from '../services/apiTypes' */

export const STRONG_GUST_THRESHOLD_MPS = 14;
export const PEG_WIND_THRESHOLD_MPS = 4;
export const TARP_WIND_THRESHOLD_MPS = 9;

const HEAVY_RAIN_MM_PER_HOUR = 5;
const HEAVY_RAIN_MM_PER_DAY = 30;
const FLOOD_PRONE_LOCATION_TYPES = ['valley', 'river'];
const MIN_TODAY_HOUR_COUNT = 11;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Compares the value as displayed, with one decimal: 13.96 reads "14.0" and is strong. */
export function isStrongGust(windGust) {
  return round(windGust, 1) >= STRONG_GUST_THRESHOLD_MPS;
}

/** Rounds to a whole number that reaches the threshold only when isStrongGust holds: 13.6 is 13. */
export function roundWindSpeed(speedMps) {
  const roundedSpeed = Math.round(speedMps);
  return isStrongGust(speedMps)
    ? roundedSpeed
    : Math.min(roundedSpeed, STRONG_GUST_THRESHOLD_MPS - 1);
}

/** Returns a key of `weather.compass`. */
export function getCompassPoint(windDirection) {
  return COMPASS_POINTS[Math.round(windDirection / 45) % COMPASS_POINTS.length];
}

/** Returns the highest `fieldName` of `records`, or null when none has a value. */
export function getMaxValue(records, fieldName) {
  return maxBy(records, fieldName)?.[fieldName] ?? null;
}

export function getMinValue(records, fieldName) {
  return minBy(records, fieldName)?.[fieldName] ?? null;
}

/**
 * Returns each run of consecutive hours with strong gusts.
 * @param {WeatherHour[]} hours
 * @returns {WeatherHour[][]}
 */
export function listStrongWindPeriods(hours) {
  const periods = [];
  hours.forEach((hour, index) => {
    if (!isStrongGust(hour.windGust)) return;
    if (isStrongGust(hours[index - 1]?.windGust)) periods.at(-1).push(hour);
    else periods.push([hour]);
  });
  return periods;
}

/**
 * Returns `{ level, firstHour }` for the most severe advice that `hours` call for. `level` is
 * 'tarps', 'pegs' or 'light'. Returns null when missing values leave light wind unconfirmed.
 * @param {WeatherHour[]} hours
 */
export function getWindAdvice(hours) {
  const tarpHour = hours.find(
    (hour) => hour.windSpeed >= TARP_WIND_THRESHOLD_MPS || isStrongGust(hour.windGust),
  );
  if (tarpHour) return { level: 'tarps', firstHour: tarpHour };

  const pegHour = hours.find((hour) => hour.windSpeed >= PEG_WIND_THRESHOLD_MPS);
  if (pegHour) return { level: 'pegs', firstHour: pegHour };

  const isComplete = hours.every((hour) => hour.windSpeed !== null && hour.windGust !== null);
  return isComplete ? { level: 'light', firstHour: hours[0] } : null;
}

/** @param {WeatherHour[]} hours */
export function listHoursOnDate(hours, date) {
  return hours.filter((hour) => getSeoulDate(hour.time) === date);
}

/**
 * Returns the rest of the first date in `hours`. In the evening it continues into the night.
 * @param {WeatherHour[]} hours
 */
export function listTodayHours(hours) {
  const remainingHourCount = 24 - getSeoulHour(hours[0].time);
  return hours.slice(0, Math.max(remainingHourCount, MIN_TODAY_HOUR_COUNT));
}

/**
 * Summarizes `hours` by date. `cutoffTime` is the last hour of a day that is not covered to its end.
 * @param {WeatherHour[]} hours
 */
export function summarizeDays(hours) {
  const hoursByDate = groupBy(hours, (hour) => getSeoulDate(hour.time));
  return Object.entries(hoursByDate).map(([date, dayHours]) => ({
    date,
    cutoffTime: getSeoulHour(dayHours.at(-1).time) < 23 ? dayHours.at(-1).time : null,
    maxWindGust: getMaxValue(dayHours, 'windGust'),
    precipMm: dayHours.some((hour) => hour.precipMm === null) ? null : sumBy(dayHours, 'precipMm'),
    maxHourlyPrecipMm: getMaxValue(dayHours, 'precipMm'),
    minTempC: getMinValue(dayHours, 'tempC'),
    maxTempC: getMaxValue(dayHours, 'tempC'),
  }));
}

/**
 * Returns the first date with heavy rain, for a campsite beside running water only.
 * @param {WeatherHour[]} hours
 */
export function findFloodRiskDate(hours, locationTypes) {
  if (!locationTypes.some((type) => FLOOD_PRONE_LOCATION_TYPES.includes(type))) return undefined;
  return summarizeDays(hours).find(
    (day) =>
      day.precipMm >= HEAVY_RAIN_MM_PER_DAY || day.maxHourlyPrecipMm >= HEAVY_RAIN_MM_PER_HOUR,
  )?.date;
}

/**
 * Returns `forecast` from the hour that starts at `currentHourMs`, or null when it has run out.
 * @param {Forecast} forecast
 */
export function getRemainingForecast(forecast, currentHourMs) {
  const hourlyForecasts = forecast.hourlyForecasts.filter(
    (hour) => Date.parse(hour.time) >= currentHourMs,
  );
  if (hourlyForecasts.length === 0) return null;
  // Days are rebuilt from the hours where possible, so that they omit the past hours too.
  const summariesByDate = keyBy(
    summarizeDays(hourlyForecasts).filter((day) => !day.cutoffTime),
    'date',
  );
  const dailyForecasts = forecast.dailyForecasts
    .filter((day) => day.date >= getSeoulDate(currentHourMs))
    .map((day) => summariesByDate[day.date] ?? day);
  return { ...forecast, hourlyForecasts, dailyForecasts };
}
