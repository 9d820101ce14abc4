import { sumBy } from 'lodash-es';

const HOUR_MS = 60 * 60 * 1000;
const HOURS_PER_YEAR = 365.25 * 24;
const SEOUL_UTC_OFFSET_HOURS = 9;
const REFERENCE_LAT = 36;
const REFERENCE_LNG = 127.7;
const LNG_DISTANCE_FACTOR = Math.cos((REFERENCE_LAT * Math.PI) / 180);

// The spacing keeps one cyclone's strong wind and rain band over the country at all times.
const CYCLONE_INTERVAL_HOURS = 47;
const CYCLONE_SPACING_DEGREES = 4.6;
const CYCLONE_TRACK_LATS = [38.7, 33.2, 33.6];
const CYCLONE_RADIUS_DEGREES = 0.95;
const CYCLONE_INFLOW_RADIANS = 0.35;
const PREVAILING_WIND = { windU: 2.2, windV: -0.5 };

function getGaussian(distance, standardDeviation) {
  return Math.exp(-0.5 * (distance / standardDeviation) ** 2);
}

/** Returns a smooth pseudo-random value from -1 to 1. */
function getNoise(x, y) {
  return (
    0.6 * Math.sin(2.3 * x + 1.4 * Math.sin(1.7 * y)) * Math.cos(2.1 * y - 0.8 * x) +
    0.4 * Math.sin(4.7 * y + 1.2 * Math.cos(3.9 * x))
  );
}

/** Cyclones move eastward past the north or the south of the country, on each track in turn. */
function listNearbyCyclones(epochHours) {
  const phase = epochHours / CYCLONE_INTERVAL_HOURS;
  return [-2, -1, 0, 1, 2].map((indexOffset) => {
    const index = Math.round(phase) + indexOffset;
    const lngOffset = (phase - index) * CYCLONE_SPACING_DEGREES;
    const trackLat = CYCLONE_TRACK_LATS[Math.abs(index) % CYCLONE_TRACK_LATS.length];
    return {
      lat: trackLat + 0.12 * lngOffset + 0.3 * Math.sin(2.4 * index),
      lng: REFERENCE_LNG + lngOffset,
      maxWindSpeed: 10.3 + 1.2 * Math.sin(1.3 * index),
      maxPrecipMmPerHour: 10 + 3 * Math.cos(1.9 * index),
    };
  });
}

function getCycloneWeather(cyclone, lat, lng) {
  const eastOffset = (lng - cyclone.lng) * LNG_DISTANCE_FACTOR;
  const northOffset = lat - cyclone.lat;
  const relativeRadius = Math.hypot(eastOffset, northOffset) / CYCLONE_RADIUS_DEGREES;
  const windSpeed = cyclone.maxWindSpeed * relativeRadius * Math.exp((1 - relativeRadius ** 2) / 2);
  const windAngle = Math.atan2(northOffset, eastOffset) + Math.PI / 2 + CYCLONE_INFLOW_RADIANS;

  // The front is a parabola that passes east of the centre and trails to the south-west.
  const frontEastOffset = 0.45 + 0.35 * northOffset - 0.16 * northOffset ** 2;
  const rainIntensity =
    getGaussian(eastOffset - frontEastOffset, 0.34) *
    getGaussian(northOffset, 1.35) *
    (0.8 + 0.4 * getNoise(1.5 * eastOffset, 1.5 * northOffset));

  return {
    windU: windSpeed * Math.cos(windAngle),
    windV: windSpeed * Math.sin(windAngle),
    precipMmPerHour: cyclone.maxPrecipMmPerHour * rainIntensity,
  };
}

/** Returns deterministic synthetic weather that is continuous in position and time. */
export function getModelWeather({ lat, lng, timeMs }) {
  const epochHours = timeMs / HOUR_MS;
  // Both cycles range from -1 to 1; they peak at 15:00 in Seoul and in late July.
  const dailyCycle = Math.cos((2 * Math.PI * (epochHours + SEOUL_UTC_OFFSET_HOURS - 15)) / 24);
  const annualCycle = Math.cos(2 * Math.PI * (epochHours / HOURS_PER_YEAR - 0.56));

  const components = listNearbyCyclones(epochHours).map((cyclone) =>
    getCycloneWeather(cyclone, lat, lng),
  );
  const windFactor = 1 + 0.1 * getNoise(lng, lat) + 0.08 * dailyCycle;
  const prevailingFactor = 1 + 0.9 * getNoise(0.25 * lng - epochHours / 50, 0.25 * lat);
  const windU =
    (PREVAILING_WIND.windU * prevailingFactor + sumBy(components, 'windU')) * windFactor;
  const windV =
    (PREVAILING_WIND.windV * prevailingFactor + sumBy(components, 'windV')) * windFactor;
  const precipMmPerHour = Math.max(0, sumBy(components, 'precipMmPerHour') - 0.4);

  return {
    windU,
    windV,
    windGust: 0.9 + 1.58 * Math.hypot(windU, windV) + 0.15 * precipMmPerHour,
    precipMmPerHour,
    tempC:
      13 +
      12 * annualCycle +
      4.5 * dailyCycle -
      1.1 * (lat - REFERENCE_LAT) -
      0.3 * precipMmPerHour,
  };
}
