import { EventEmitter, once } from 'node:events';
import express from 'express';
import { createFakeWindyClient } from '../dev/fakes/fakeWindyClient.js';
import { systemClock } from '../src/adapters/systemClock.js';

const REQUEST_WAIT_TIMEOUT_MS = 120_000;

/** Serves Windy, JSON booking feeds with the one night `checkIn`, and the push gateway on loopback. */
export async function startUpstreamServer({ checkIn }) {
  const windyClient = createFakeWindyClient({ clock: systemClock });
  const hungRequests = new EventEmitter();
  const hangingServices = new Set();
  const vacantCampsiteIds = new Set();
  const pushedTokens = [];
  const app = express().use(express.json());

  app.use('/:service', ({ params: { service } }, _response, next) => {
    if (hangingServices.has(service)) hungRequests.emit(service);
    else next();
  });
  app.post('/windy', async ({ body }, response) => {
    response.json(await windyClient.fetchPointForecast({ lat: body.lat, lng: body.lon }));
  });
  app.get('/feed/:campsiteId', ({ params }, response) => {
    const freeCount = vacantCampsiteIds.has(params.campsiteId) ? 2 : 0;
    response.json({ availability: [{ date: checkIn, zone: 'Deck A', freeCount }] });
  });
  app.post('/gateway/api/push', ({ body }, response) => {
    pushedTokens.push(...body.notifications[0].tokens);
    response.json({ counts: 1, logs: [], success: 'ok' });
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    vacantCampsiteIds,
    pushedTokens,

    /** Stops answering `service` ('windy', 'feed' or 'gateway'). Resolves when a request hangs. */
    hangService(service) {
      hangingServices.add(service);
      return once(hungRequests, service, { signal: AbortSignal.timeout(REQUEST_WAIT_TIMEOUT_MS) });
    },

    resumeServices: () => hangingServices.clear(),
    stopServer: () => server.close().closeAllConnections(),
  };
}
