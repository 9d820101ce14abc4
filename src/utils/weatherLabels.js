import { addHours } from 'date-fns/addHours';
import round from 'lodash/round';
import { i18n } from '../locales/i18n';
import { formatDayName, formatSeoulTime, getSeoulDate } from './seoulTime';
import { getCompassPoint, isStrongGust, roundWindSpeed } from './weatherRules';

const MISSING_VALUE_TEXT = '–';

export function formatWindSpeed(speedMps) {
  return speedMps === null ? MISSING_VALUE_TEXT : round(speedMps, 1).toFixed(1);
}

export function formatWholeWindSpeed(speedMps) {
  return speedMps === null ? MISSING_VALUE_TEXT : String(roundWindSpeed(speedMps));
}

export function formatPrecipitation(precipMm) {
  return precipMm === null ? MISSING_VALUE_TEXT : String(round(precipMm, precipMm < 10 ? 1 : 0));
}

export function formatTemperature(tempC) {
  return tempC === null ? MISSING_VALUE_TEXT : `${Math.round(tempC)}°`;
}

/** Returns "NW", or an empty string without a direction. */
export function formatWindDirection(windDirection) {
  return windDirection === null ? '' : i18n.t(`weather.compass.${getCompassPoint(windDirection)}`);
}

/** Returns "Today 14:00" or "Sat 15 May 14:00". */
export function formatHour(time, currentTime) {
  return `${formatDayName(time, currentTime, 'weekdayDayMonth')} ${formatSeoulTime(time, 'time')}`;
}

/** Returns "today", "tomorrow" or "Sunday", for use inside a sentence. */
export function formatUpcomingDay(time, currentTime) {
  const date = getSeoulDate(time);
  if (date === getSeoulDate(currentTime)) return i18n.t('weather.today');
  if (date === getSeoulDate(currentTime, 1)) return i18n.t('weather.tomorrow');
  return formatSeoulTime(time, 'fullWeekday');
}

/**
 * Returns the span of consecutive `hours`: "today, 16:00–21:00", "today 22:00 – tomorrow 03:00" or,
 * when its end is beyond the forecast, "from today 16:00".
 */
export function formatPeriod(hours, currentTime, { isOpenEnded = false } = {}) {
  const firstTime = hours[0].time;
  const lastTime = hours.at(-1).time;
  const isSingleDay = getSeoulDate(firstTime) === getSeoulDate(lastTime);
  const rangeKey = isSingleDay ? 'weather.period.singleDay' : 'weather.period.multipleDays';
  return i18n.t(isOpenEnded ? 'weather.period.openEnded' : rangeKey, {
    startDay: formatUpcomingDay(firstTime, currentTime),
    startTime: formatSeoulTime(firstTime, 'time'),
    endDay: formatUpcomingDay(lastTime, currentTime),
    endTime: formatSeoulTime(addHours(lastTime, 1), 'time').replace('00:00', '24:00'),
  });
}

/** Joins the `[key of weather.spoken, value, formatValue]` entries that have a value. */
function describeValues(heading, windGust, entries) {
  const phrases = entries
    .filter(([, value]) => value !== null)
    .map(([key, value, formatValue]) =>
      i18n.t(`weather.spoken.${key}`, { value: formatValue(value) }),
    );
  const warnings = isStrongGust(windGust) ? [i18n.t('weather.spoken.strongWind')] : [];
  return [heading, ...warnings, ...phrases].join(', ');
}

/** Returns a screen reader's text for a WeatherHour. */
export function describeHour(hour, currentTime) {
  return describeValues(formatHour(hour.time, currentTime), hour.windGust, [
    ['wind', hour.windSpeed, formatWindSpeed],
    ['direction', hour.windDirection, formatWindDirection],
    ['gust', hour.windGust, formatWindSpeed],
    ['rain', hour.precipMm, formatPrecipitation],
    ['temperature', hour.tempC, formatTemperature],
  ]);
}

/** Returns a screen reader's text for a WeatherDay. */
export function describeDay(day, currentTime) {
  return describeValues(formatDayName(day.date, currentTime, 'fullDay'), day.maxWindGust, [
    ['cutoff', day.cutoffTime ?? null, (time) => formatSeoulTime(time, 'time')],
    ['maxGust', day.maxWindGust, formatWholeWindSpeed],
    ['rain', day.precipMm, formatPrecipitation],
    ['minTemperature', day.minTempC, formatTemperature],
    ['maxTemperature', day.maxTempC, formatTemperature],
  ]);
}
