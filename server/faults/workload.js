import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { times, uniqueId } from 'lodash-es';
import { findOrCreateMember } from '../dev/seed/members.js';
import { createApiClient } from './apiClient.js';

const WRITER_COUNT = 4;
/** Keeps each member under the per-user rate limits. */
const MEMBERS_PER_WRITER = 100;
const MAX_WRITES_PER_WRITER = 2000;
const WRITE_INTERVAL_MS = 400;

/** Sends chat messages, posts and alerts through the API, and records what was acknowledged. */
export function createWorkload({ services, serverUrls, upstream, checkIn }) {
  const acknowledged = { messageIds: [], postIds: [], alerts: [] };

  async function createClient() {
    const user = await findOrCreateMember(services, { nickname: uniqueId('camper') });
    return createApiClient(serverUrls, (await services.authService.createSession(user)).token);
  }

  function createCampsite() {
    const fields = {
      name: uniqueId('Campsite '),
      region: 'gangwon',
      address: '강릉시',
      lat: 37.62,
      lng: 128.74,
    };
    return services.campsiteService.createCampsite(services.database, fields);
  }

  async function runWriter(clients, campsiteId, signal) {
    for (let index = 0; index < MAX_WRITES_PER_WRITER && !signal.aborted; index += 1) {
      const client = clients[index % clients.length];
      const [message, post] = await Promise.all([
        client.sendMessage(campsiteId, { text: `Message ${index}`, clientMessageId: randomUUID() }),
        client.sendRequest({
          method: 'POST',
          url: '/posts',
          headers: { 'Idempotency-Key': randomUUID() },
          data: { kind: 'board', title: `Post ${index}`, body: 'Text' },
        }),
      ]);
      acknowledged.messageIds.push(message.id);
      acknowledged.postIds.push(post.id);
      await delay(WRITE_INTERVAL_MS);
    }
  }

  return {
    acknowledged,
    createClient,
    createCampsite,

    /** Writes to the board and to one room until `signal` aborts. */
    runWriters(campsiteId, signal) {
      return Promise.all(
        times(WRITER_COUNT, async () =>
          runWriter(await Promise.all(times(MEMBERS_PER_WRITER, createClient)), campsiteId, signal),
        ),
      );
    },

    /** Sets an alert on a new, full campsite, and then gives that campsite a vacancy. */
    async openWatchedVacancy() {
      const client = await createClient();
      const { id: campsiteId } = await createCampsite();
      await services.bookingFeedService.replaceFeeds(campsiteId, [
        { kind: 'json', url: `${upstream.url}/feed/${campsiteId}` },
      ]);
      const pushToken = randomUUID();
      await client.sendRequest({
        method: 'PUT',
        url: '/me/push-token',
        data: { token: pushToken, platform: 'ios', locale: 'en' },
      });
      await client.sendRequest({ method: 'PATCH', url: '/me', data: { nightAlertsOn: true } });
      const { id } = await client.sendRequest({
        method: 'POST',
        url: '/alerts',
        data: { campsiteId, kind: 'vacancy', checkIn, nights: 1 },
      });
      acknowledged.alerts.push({ id, pushToken, client });
      upstream.vacantCampsiteIds.add(campsiteId);
    },
  };
}
