import Ajv from 'ajv';
import { Router } from 'express';
import { ApiError } from '../../src/errors.js';
import { addDuration } from '../../src/utils/seoulTime.js';

const ajv = new Ajv();
const validateOverrides = ajv.compile({
  type: 'object',
  additionalProperties: false,
  properties: {
    windGust: { type: 'number', nullable: true, minimum: 0, maximum: 100 },
    precipMmPerHour: { type: 'number', nullable: true, minimum: 0, maximum: 200 },
    isFailing: { type: 'boolean' },
  },
});

export function createWeatherControlRouter({ database, clock, windyClient }) {
  const router = Router();

  router.get('/weather', (_request, response) => {
    response.json(windyClient.getOverrides());
  });

  router.put('/weather', async (request, response) => {
    if (!validateOverrides(request.body)) {
      const reason = ajv.errorsText(validateOverrides.errors, { dataVar: 'body' });
      throw new ApiError(
        'invalid_request',
        `${reason}; expected { windGust?, precipMmPerHour?, isFailing? }`,
      );
    }
    windyClient.setOverrides(request.body);

    // Expires the cache, so that the next forecast request reaches the fake.
    const expiredTime = addDuration(clock.getCurrentTime(), { hours: -1 });
    await database('forecasts').update({ fetchedAt: expiredTime, refreshStartedAt: expiredTime });
    response.json(windyClient.getOverrides());
  });

  return router;
}
