import express from 'express';
import { describe, expect, test, vi } from 'vitest';
import { createWindyClient } from '../../src/adapters/windyClient.js';
import { parseWindyResponse } from '../../src/modules/weather/windyResponse.js';
import { startLocalHttpServer } from '../support/localHttpServer.js';
import { createWindyResponse } from '../support/windyFactories.js';

const POSITION = { lat: 37.6249, lng: 128.7351 };

async function createClient(handleRequest, options) {
  const apiUrl = await startLocalHttpServer(express().post('/', express.json(), handleRequest));
  return createWindyClient({ apiUrl, apiKey: 'test-key', ...options });
}

describe('fetchPointForecast', () => {
  test('posts the rounded position, the model, the parameters and the key', async () => {
    const client = await createClient((request, response) => response.json(request.body));

    expect(await client.fetchPointForecast(POSITION)).toEqual({
      lat: 37.62,
      lon: 128.74,
      model: 'gfs',
      parameters: ['wind', 'windGust', 'precip', 'temp'],
      levels: ['surface'],
      key: 'test-key',
    });
  });

  test('sends no request without a key', async () => {
    const handleRequest = vi.fn();
    const client = await createClient(handleRequest, { apiKey: undefined });

    await expect(client.fetchPointForecast(POSITION)).rejects.toThrow('WINDY_API_KEY');

    expect(handleRequest).not.toHaveBeenCalled();
  });

  test.each([307, 400, 429, 500])('rejects status %i', async (status) => {
    const client = await createClient((_request, response) =>
      response.location('/').sendStatus(status),
    );

    await expect(client.fetchPointForecast(POSITION)).rejects.toThrow(String(status));
  });

  test('times out when the body never ends', async () => {
    const client = await createClient((_request, response) => response.write('{"ts":['), {
      requestTimeoutMs: 50,
    });

    await expect(client.fetchPointForecast(POSITION)).rejects.toMatchObject({
      code: 'ERR_CANCELED',
    });
  });
});

describe('parseWindyResponse', () => {
  test('converts metres to millimetres and kelvin to Celsius', () => {
    const [step] = parseWindyResponse(createWindyResponse());

    expect(step).toEqual({
      timeMs: 1810252800000,
      windU: 3,
      windV: 4,
      windGust: 8.25,
      precipMm: expect.closeTo(1.2),
      tempC: expect.closeTo(17),
    });
  });

  test('keeps a null element null', () => {
    const body = createWindyResponse({
      'past3hprecip-surface': [null, 0],
      'temp-surface': [null, 280],
    });

    expect(parseWindyResponse(body)[0]).toMatchObject({ precipMm: null, tempC: null });
  });

  test.each([
    ["a trial key's warning", createWindyResponse({ warning: 'Shuffled data' }), 'has a warning'],
    ['the empty body of a 204', '', 'must be object'],
    ['a missing series', createWindyResponse({ 'gust-surface': undefined }), 'gust-surface'],
    ['a series shorter than ts', createWindyResponse({ 'gust-surface': [5] }), 'gust-surface'],
    ['a string element', createWindyResponse({ 'temp-surface': ['290', 280] }), 'temp-surface'],
    ['another unit', createWindyResponse({ units: { 'temp-surface': 'C' } }), 'units/temp-surface'],
  ])('rejects %s', (_description, body, expectedMessage) => {
    expect(() => parseWindyResponse(body)).toThrow(expectedMessage);
  });
});
