import { chunk, map, max, min, sortedLastIndexBy, sum, times } from 'lodash-es';
import { toSeoulDateTime } from '../../utils/seoulTime.js';

export const HOUR_MS = 3_600_000;
export const STEP_HOUR_COUNT = 3;

const DAY_HOUR_COUNT = 24;
const MISSING_STEP = { windU: null, windV: null, windGust: null, precipMm: null, tempC: null };

function roundToTenth(value) {
  return value === null ? null : Math.round(value * 10) / 10;
}

function getWindSpeed({ windU, windV }) {
  return windU === null || windV === null ? null : Math.hypot(windU, windV);
}

/** Returns where the wind comes from, in degrees clockwise from north. A calm has no direction. */
function getWindDirection(wind) {
  if (!getWindSpeed(wind)) return null;
  return Math.round(180 + (Math.atan2(wind.windU, wind.windV) * 180) / Math.PI) % 360;
}

/** Returns the share of `step.precipMm` that falls in the hour starting at `timeMs`. */
function getHourlyPrecipMm(step, timeMs) {
  if (step.precipMm === null) return null;
  const hourIndex = STEP_HOUR_COUNT - (step.timeMs - timeMs) / HOUR_MS;
  if (hourIndex < 0) return null;
  // Differences of the rounded running total add up to the step's total; rounded thirds do not.
  const getRunningHundredths = (hourCount) =>
    Math.round((100 * step.precipMm * hourCount) / STEP_HOUR_COUNT);
  return (getRunningHundredths(hourIndex + 1) - getRunningHundredths(hourIndex)) / 100;
}

function createWeatherHour(steps, timeMs) {
  const nextIndex = sortedLastIndexBy(steps, { timeMs }, (step) => step.timeMs);
  const previousStep = steps[nextIndex - 1] ?? MISSING_STEP;
  const nextStep = steps[nextIndex] ?? MISSING_STEP;

  function interpolateValue(getValue) {
    const previousValue = getValue(previousStep);
    const nextValue = getValue(nextStep);
    if (timeMs === previousStep.timeMs) return previousValue;
    if (previousValue === null || nextValue === null) return null;
    const fraction = (timeMs - previousStep.timeMs) / (nextStep.timeMs - previousStep.timeMs);
    return previousValue + (nextValue - previousValue) * fraction;
  }

  return {
    time: new Date(timeMs),
    // The speed of interpolated components would dip towards zero whenever the wind turns.
    windSpeed: roundToTenth(interpolateValue(getWindSpeed)),
    windDirection: getWindDirection({
      windU: interpolateValue((step) => step.windU),
      windV: interpolateValue((step) => step.windV),
    }),
    windGust: roundToTenth(interpolateValue((step) => step.windGust)),
    precipMm: getHourlyPrecipMm(nextStep, timeMs),
    tempC: roundToTenth(interpolateValue((step) => step.tempC)),
  };
}

/**
 * Returns `hourCount` WeatherHour records, starting with the hour that contains `startTime`.
 * A value is null when a step that it depends on is missing.
 * @param {import('./windyResponse.js').ForecastStep[]} steps
 * @param {Date | number} startTime
 */
export function createHourlyForecasts(steps, startTime, hourCount) {
  const startHourMs = Math.floor(startTime / HOUR_MS) * HOUR_MS;
  return times(hourCount, (index) => createWeatherHour(steps, startHourMs + index * HOUR_MS));
}

/** Returns `dayCount` WeatherDay records for Seoul dates. The first starts at `startTime`. */
export function createDailyForecasts(steps, startTime, dayCount) {
  // Korea has no daylight saving time, so one offset applies and every day has 24 hours.
  const { hour: startHour, offset: offsetMinutes } = toSeoulDateTime(startTime);
  const allHours = createHourlyForecasts(steps, startTime, dayCount * DAY_HOUR_COUNT - startHour);
  const firstDayHourCount = DAY_HOUR_COUNT - startHour;
  const hoursByDay = [
    allHours.slice(0, firstDayHourCount),
    ...chunk(allHours.slice(firstDayHourCount), DAY_HOUR_COUNT),
  ];

  return hoursByDay.map((hours) => {
    const wallClockTime = new Date(hours[0].time.getTime() + offsetMinutes * 60_000);
    const precipValues = map(hours, 'precipMm');
    return {
      date: wallClockTime.toISOString().slice(0, 10),
      maxWindSpeed: max(map(hours, 'windSpeed')) ?? null,
      maxWindGust: max(map(hours, 'windGust')) ?? null,
      precipMm: precipValues.includes(null) ? null : roundToTenth(sum(precipValues)),
      minTempC: min(map(hours, 'tempC')) ?? null,
      maxTempC: max(map(hours, 'tempC')) ?? null,
    };
  });
}
