import Ajv from 'ajv';
import { mapValues } from 'lodash-es';

const MILLIMETRES_PER_METRE = 1000;
const ZERO_CELSIUS_IN_KELVIN = 273.15;

export const WINDY_UNITS = {
  'wind_u-surface': 'm*s-1',
  'wind_v-surface': 'm*s-1',
  'gust-surface': 'm*s-1',
  'past3hprecip-surface': 'm',
  'temp-surface': 'K',
};

const ajv = new Ajv({ $data: true });
const validateBody = ajv.compile({
  type: 'object',
  required: ['ts', 'units', ...Object.keys(WINDY_UNITS)],
  properties: {
    ts: { type: 'array', minItems: 2, items: { type: 'integer' } },
    units: { type: 'object', properties: mapValues(WINDY_UNITS, (unit) => ({ const: unit })) },
    ...mapValues(WINDY_UNITS, () => ({
      type: 'array',
      minItems: { $data: '1/ts/length' },
      items: { type: 'number', nullable: true },
    })),
  },
});

/**
 * One three-hour step of the model. A value that Windy did not provide is null.
 * @typedef {object} ForecastStep
 * @property {number} timeMs
 * @property {number | null} windU Eastward component in m/s.
 * @property {number | null} windV Northward component in m/s.
 * @property {number | null} windGust
 * @property {number | null} precipMm Accumulated over the 3 hours ending at timeMs.
 * @property {number | null} tempC
 */

/**
 * Throws unless `body` is a real forecast in the expected units.
 * @returns {ForecastStep[]}
 */
export function parseWindyResponse(body) {
  if (!validateBody(body)) {
    throw new Error(ajv.errorsText(validateBody.errors, { dataVar: 'Windy response' }));
  }
  // A trial key gets shuffled values with status 200. This field is the only sign of it.
  if ('warning' in body) throw new Error(`Windy response has a warning: ${body.warning}`);

  return body.ts.map((timeMs, index) => {
    const precipMetres = body['past3hprecip-surface'][index];
    const tempKelvin = body['temp-surface'][index];
    return {
      timeMs,
      windU: body['wind_u-surface'][index],
      windV: body['wind_v-surface'][index],
      windGust: body['gust-surface'][index],
      precipMm: precipMetres === null ? null : precipMetres * MILLIMETRES_PER_METRE,
      tempC: tempKelvin === null ? null : tempKelvin - ZERO_CELSIUS_IN_KELVIN,
    };
  });
}
