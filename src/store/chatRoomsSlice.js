import { createSlice, current } from '@reduxjs/toolkit';
import { chatApi } from '../services/chatApi';
import { mergeMessages } from '../utils/chatMessages';

const INITIAL_ROOM = {
  messages: [],
  /** Every change up to this revision is applied. Null until messages are loaded. */
  revision: null,
  /** The revision of the last load over REST. Later messages arrived live. */
  syncedRevision: 0,
  /** The cursor of the next older page, or 0 when the whole history is loaded. */
  oldestSequence: 0,
  /** When the messages were last known to be current, in epoch milliseconds. */
  updatedAt: null,
  syncError: null,
  /** 'connecting', 'live' or 'reconnecting'. */
  status: 'connecting',
  participantCount: null,
  reconnectRequestCount: 0,
};

/** Returns a case reducer that assigns `getChanges(room, payload)` to the payload's room. */
function createRoomReducer(getChanges) {
  return (state, { payload }) => {
    const room = state.roomsById[payload.campsiteId];
    if (room) Object.assign(room, getChanges(current(room), payload));
  };
}

/** The connected rooms. It is not persisted, because an open room grows without a bound. */
export const chatRoomsSlice = createSlice({
  name: 'chatRooms',
  // A room's id is in openRoomIds once for each component that shows it.
  initialState: { openRoomIds: [], roomsById: {} },
  reducers: {
    roomOpened(state, { payload: campsiteId }) {
      state.openRoomIds.push(campsiteId);
    },
    roomClosed(state, { payload: campsiteId }) {
      state.openRoomIds.splice(state.openRoomIds.indexOf(campsiteId), 1);
    },
    roomCreated(state, { payload: { campsiteId, snapshot } }) {
      state.roomsById[campsiteId] = { ...INITIAL_ROOM, ...snapshot };
    },
    roomReleased(state, { payload: campsiteId }) {
      delete state.roomsById[campsiteId];
    },

    /** Payload: `campsiteId` and any of `status`, `participantCount`, `syncError` and `updatedAt`. */
    connectionChanged: createRoomReducer((_room, { campsiteId, ...changes }) => changes),

    reconnectRequested: createRoomReducer((room) => ({
      reconnectRequestCount: room.reconnectRequestCount + 1,
      syncError: null,
    })),

    roomSynced: createRoomReducer((room, payload) => {
      const { messages, revision, oldestSequence, isContinuation, updatedAt } = payload;
      return {
        messages: mergeMessages(isContinuation ? room.messages : [], messages),
        oldestSequence: Math.min(oldestSequence, isContinuation ? room.oldestSequence : Infinity),
        revision,
        syncedRevision: revision,
        updatedAt,
        syncError: null,
      };
    }),

    messageReceived: createRoomReducer((room, { message }) => {
      // An acknowledgement can overtake the broadcast of an earlier revision.
      const isNextRevision = message.revision - 1 === room.revision;
      return {
        messages: mergeMessages(room.messages, [message]),
        revision: isNextRevision ? message.revision : room.revision,
      };
    }),

    olderPageReceived: createRoomReducer((room, { cursor, page }) => {
      // The page does not adjoin messages that a sync has replaced meanwhile.
      if (cursor !== room.oldestSequence) return {};
      return {
        messages: mergeMessages(room.messages, page.items),
        oldestSequence: Number(page.nextCursor ?? 0),
      };
    }),
  },
  extraReducers: (builder) =>
    // The author's own deletion does not wait for `message.deleted`, as the socket can be down.
    builder.addMatcher(chatApi.endpoints.deleteMessage.matchFulfilled, (state, { meta }) => {
      const messages = Object.values(state.roomsById).flatMap((room) => room.messages);
      const message = messages.find(({ id }) => id === meta.arg.originalArgs);
      if (message) message.deleted = true;
    }),
  selectors: {
    selectOpenRoomIds: (state) => state.openRoomIds,
    selectRoom: (state, campsiteId) => state.roomsById[campsiteId] ?? INITIAL_ROOM,
  },
});

export const {
  connectionChanged,
  messageReceived,
  olderPageReceived,
  reconnectRequested,
  roomClosed,
  roomCreated,
  roomOpened,
  roomReleased,
  roomSynced,
} = chatRoomsSlice.actions;
export const { selectOpenRoomIds, selectRoom } = chatRoomsSlice.selectors;
