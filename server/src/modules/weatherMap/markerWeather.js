import { range } from 'lodash-es';
import { DateTime } from 'luxon';
import { SEOUL_TIME_ZONE } from '../../utils/seoulTime.js';
import { getEpochHour, sampleField } from './weatherGrid.js';

/** The spline can undershoot zero beside a peak. NaN stays NaN. */
function roundSample(value) {
  return Math.round(Math.max(value, 0) * 10) / 10;
}

/** Returns the value of `field` at each marker, to one decimal, or NaN where it is missing. */
export function sampleMarkers(field, markers) {
  return markers.map((marker) => roundSample(sampleField(field, marker)));
}

/** Returns the hours of the Seoul `date` that have not ended at `currentTime`. */
export function listRemainingEpochHours(date, currentTime) {
  const firstEpochHour = getEpochHour(DateTime.fromISO(date, { zone: SEOUL_TIME_ZONE }).toMillis());
  return range(firstEpochHour, firstEpochHour + 24).filter(
    (epochHour) => epochHour >= getEpochHour(currentTime),
  );
}

/** Returns each marker's strongest gust and total precipitation; NaN when any hour is missing. */
export function summarizeMarkers(hourlyFields, markers) {
  return markers.map((marker) => {
    let windGust = 0;
    let precipMm = 0;
    for (const fields of hourlyFields) {
      windGust = Math.max(windGust, sampleField(fields.windGust, marker));
      precipMm += Math.max(sampleField(fields.precipMm, marker), 0);
    }
    return { windGust: roundSample(windGust), precipMm: roundSample(precipMm) };
  });
}

export function listMatchingIndexes(summaries, { maxWindGust, maxPrecipMm }) {
  return range(summaries.length).filter(
    (index) => summaries[index].windGust <= maxWindGust && summaries[index].precipMm <= maxPrecipMm,
  );
}
