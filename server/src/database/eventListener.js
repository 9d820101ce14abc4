import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'lodash-es';
import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/**
 * Calls `handlersByChannel[channel](payload)` for each `publishEvent`, in commit order.
 * Events are lost from `onDisconnect()` until `isListening()` is true again.
 */
export async function startEventListener({ databaseUrl, logger, handlersByChannel, onDisconnect }) {
  const stopController = new AbortController();
  const { signal } = stopController;
  let listeningClient = null;

  function handleNotification({ channel, payload }) {
    handlersByChannel[channel](JSON.parse(payload));
  }

  async function connectClient() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    const handleFailure = (error) => {
      logger.warn({ err: error }, 'event listener connection failed');
      return client.end();
    };
    client.on('error', handleFailure).on('notification', handleNotification);

    try {
      await client.connect();
      for (const channel of Object.keys(handlersByChannel)) await client.query(`listen ${channel}`);
    } catch (error) {
      await handleFailure(error);
      return;
    }

    // An idle connection does not notice a database host that has vanished.
    const probe = () => client.query('select 1').catch(handleFailure);
    const probeIntervalId = setInterval(probe, PROBE_INTERVAL_MS);
    listeningClient = client;
    client.once('end', () => {
      clearInterval(probeIntervalId);
      listeningClient = null;
      onDisconnect();
    });
  }

  async function keepConnected() {
    while (!signal.aborted) {
      if (!listeningClient) await connectClient();
      await delay(RECONNECT_DELAY_MS, undefined, { signal }).catch(noop);
    }
    await listeningClient?.end();
  }

  await connectClient();
  const connectionLoop = keepConnected();

  return {
    isListening: () => listeningClient !== null,

    async stopEventListener() {
      stopController.abort();
      await connectionLoop;
    },
  };
}
