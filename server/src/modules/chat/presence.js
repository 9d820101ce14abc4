import { randomUUID } from 'node:crypto';
import { isEmpty, sumBy } from 'lodash-es';
import { broadcastFrame } from './frameDelivery.js';
import * as presenceQueries from './presenceQueries.js';

/** The changes of one interval share a frame, so 5,000 joins do not cause 5,000 broadcasts. */
const UPDATE_INTERVAL_MS = 1000;

/** Shares this process's participant counts, and tells each socket when its room's total changes. */
export function startPresence({ database, logger }, roomRegistry) {
  const processId = randomUUID();
  const sentCountsBySocket = new WeakMap();
  let savedCounts = {};
  let runningUpdate = null;

  function sendCount(campsiteId, participantCount) {
    const outdatedSockets = roomRegistry
      .listRoomSockets(campsiteId)
      .filter((socket) => sentCountsBySocket.get(socket) !== participantCount);
    for (const socket of outdatedSockets) sentCountsBySocket.set(socket, participantCount);
    broadcastFrame(outdatedSockets, { type: 'presence', participantCount });
  }

  async function updatePresence() {
    const localCounts = roomRegistry.countParticipants();
    if (isEmpty(localCounts) && isEmpty(savedCounts)) return;
    await presenceQueries.saveProcessCounts(database, processId, localCounts);
    savedCounts = localCounts;

    await presenceQueries.deleteExpiredProcessCounts(database);
    const processCounts = await presenceQueries.listProcessCounts(database);
    for (const campsiteId of Object.keys(localCounts)) {
      sendCount(
        campsiteId,
        sumBy(processCounts, (counts) => counts[campsiteId] ?? 0),
      );
    }
  }

  const intervalId = setInterval(() => {
    runningUpdate ??= updatePresence()
      .catch((error) => logger.warn({ err: error }, 'chat presence update failed'))
      .finally(() => {
        runningUpdate = null;
      });
  }, UPDATE_INTERVAL_MS);

  return {
    async stopPresence() {
      clearInterval(intervalId);
      await runningUpdate;
    },
  };
}
