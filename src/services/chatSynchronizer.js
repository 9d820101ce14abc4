import {
  connectionChanged,
  messageReceived,
  roomSynced,
  selectRoom,
} from '../store/chatRoomsSlice';
import { fetchRoomUpdate } from './chatApi';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Applies a room's changes in revision order. Changes that arrive during a sync wait for it, so a
 * message never appears before the ones that precede it.
 */
export function createChatSynchronizer({ dispatch, getState }, campsiteId, onSynced) {
  let isSyncing = false;
  let isSyncRequested = false;
  let isStopped = false;
  let bufferedMessages = [];
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimeoutId;

  const getRevision = () => selectRoom(getState(), campsiteId).revision;

  function applyChange(message) {
    if (isSyncing || isSyncRequested) bufferedMessages.push(message);
    else if (message.revision > getRevision() + 1) requestSync();
    else dispatch(messageReceived({ campsiteId, message }));
  }

  function handleSuccess(update) {
    dispatch(roomSynced({ campsiteId, ...update, updatedAt: Date.now() }));
    retryDelayMs = MIN_RETRY_DELAY_MS;
    if (isSyncRequested) {
      runSync();
      return;
    }
    for (const message of bufferedMessages.splice(0)) applyChange(message);
    onSynced();
  }

  function handleFailure(syncError) {
    dispatch(connectionChanged({ campsiteId, syncError, status: 'reconnecting' }));
    isSyncRequested = true;
    retryTimeoutId = setTimeout(runSync, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runSync() {
    clearTimeout(retryTimeoutId);
    isSyncing = true;
    isSyncRequested = false;
    // The response includes every change that has arrived so far.
    bufferedMessages = [];

    const [result] = await Promise.allSettled([
      fetchRoomUpdate(dispatch, campsiteId, getRevision()),
    ]);
    isSyncing = false;
    if (isStopped) return;
    if (result.status === 'fulfilled') handleSuccess(result.value);
    else handleFailure(result.reason);
  }

  /** A sync in progress may have read the room too early, so another one follows it. */
  function requestSync() {
    if (isSyncing) isSyncRequested = true;
    else runSync();
  }

  function stopSynchronizer() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { applyChange, requestSync, stopSynchronizer };
}
