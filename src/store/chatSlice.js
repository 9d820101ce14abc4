import { createSelector, createSlice } from '@reduxjs/toolkit';
import remove from 'lodash/remove';
import { listVisibleMessages } from '../utils/chatMessages';
import { createId } from '../utils/ids';
import { messageReceived, reconnectRequested, roomSynced } from './chatRoomsSlice';
import { sessionEnded } from './sessionSlice';

// Android cannot read an AsyncStorage value above 2 MB.
const MAX_SAVED_ROOM_COUNT = 5;
const MAX_SAVED_MESSAGE_COUNT = 50;

/** Marks an entry that is overdue. Unlike one that the server refused, it is still resent. */
export const SEND_TIMEOUT_ERROR_CODE = 'network_error';

function removeStoredEntries(outbox, messages) {
  for (const { clientMessageId, userId } of messages) remove(outbox, { clientMessageId, userId });
}

function createRoomSnapshot(room) {
  const visibleMessages = listVisibleMessages(room);
  const messages = visibleMessages.slice(-MAX_SAVED_MESSAGE_COUNT);
  const isTruncated = messages.length < visibleMessages.length;
  return {
    messages,
    oldestSequence: isTruncated ? messages[0].sequence : room.oldestSequence,
    revision: room.revision,
    updatedAt: room.updatedAt,
  };
}

/** What chat keeps across restarts: unsent messages, read positions and the latest rooms. */
export const chatSlice = createSlice({
  name: 'chat',
  initialState: { outbox: [], lastReadSequences: {}, savedRooms: [] },
  reducers: {
    /** Payload: `{ campsiteId, userId, text, replyTo }`. */
    messageQueued: {
      prepare: (fields) => ({
        payload: { ...fields, clientMessageId: createId(), sentAt: new Date().toISOString() },
      }),
      reducer(state, { payload }) {
        state.outbox.push({ ...payload, errorCode: null });
      },
    },
    outboxEntryChanged(state, { payload: { clientMessageId, errorCode } }) {
      const entry = state.outbox.find((candidate) => candidate.clientMessageId === clientMessageId);
      if (entry) entry.errorCode = errorCode;
    },
    outboxEntryDiscarded(state, { payload: clientMessageId }) {
      remove(state.outbox, { clientMessageId });
    },
    outboxEntryRestored(state, { payload: entry }) {
      state.outbox.push(entry);
    },
    outboxTimedOut(state, { payload: campsiteId }) {
      for (const entry of state.outbox) {
        if (entry.campsiteId === campsiteId) entry.errorCode ??= SEND_TIMEOUT_ERROR_CODE;
      }
    },
    roomRead(state, { payload: { campsiteId, sequence } }) {
      state.lastReadSequences[campsiteId] = sequence;
    },
    roomSaved: {
      prepare: (campsiteId, room) => ({
        payload: { campsiteId, snapshot: createRoomSnapshot(room) },
      }),
      reducer(state, { payload }) {
        remove(state.savedRooms, { campsiteId: payload.campsiteId });
        if (payload.snapshot.messages.length > 0) state.savedRooms.unshift(payload);
        state.savedRooms.splice(MAX_SAVED_ROOM_COUNT);
      },
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messageReceived, (state, { payload }) => {
        removeStoredEntries(state.outbox, [payload.message]);
      })
      .addCase(roomSynced, (state, { payload }) => {
        removeStoredEntries(state.outbox, payload.messages);
      })
      .addCase(sessionEnded, (state, { payload: { reason, userId } }) => {
        state.lastReadSequences = {};
        if (reason !== 'accountDeleted') return;
        remove(state.outbox, { userId });
        state.savedRooms = [];
      }),
  selectors: {
    selectLastReadSequence: (state, campsiteId) => state.lastReadSequences[campsiteId],
    selectRoomSnapshot: (state, campsiteId) =>
      state.savedRooms.find((room) => room.campsiteId === campsiteId)?.snapshot,
  },
});

export const {
  messageQueued,
  outboxEntryChanged,
  outboxEntryDiscarded,
  outboxEntryRestored,
  outboxTimedOut,
  roomRead,
  roomSaved,
} = chatSlice.actions;
export const { selectLastReadSequence, selectRoomSnapshot } = chatSlice.selectors;

export function retryOutboxEntry({ campsiteId, clientMessageId, errorCode }) {
  return (dispatch) => {
    dispatch(outboxEntryChanged({ clientMessageId, errorCode: null }));
    if (errorCode === SEND_TIMEOUT_ERROR_CODE) dispatch(reconnectRequested({ campsiteId }));
  };
}

/** Another user's entries wait until that user signs in again. */
const selectOwnOutbox = createSelector(
  [(state) => state.chat.outbox, (state) => state.currentUser?.id],
  (outbox, userId) => outbox.filter((entry) => entry.userId === userId),
);

export const selectRoomOutbox = createSelector(
  [selectOwnOutbox, (_state, campsiteId) => campsiteId],
  (outbox, campsiteId) => outbox.filter((entry) => entry.campsiteId === campsiteId),
);

/** Returns the entries of all rooms that are sent without a press on Retry. */
export const selectPendingEntries = createSelector([selectOwnOutbox], (outbox) =>
  outbox.filter(({ errorCode }) => errorCode === null || errorCode === SEND_TIMEOUT_ERROR_CODE),
);
