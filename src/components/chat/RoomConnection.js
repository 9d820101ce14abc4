import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { connectToRoom } from '../../services/chatConnection';
import { roomCreated, roomReleased, selectRoom } from '../../store/chatRoomsSlice';
import {
  outboxTimedOut,
  roomSaved,
  selectRoomOutbox,
  selectRoomSnapshot,
} from '../../store/chatSlice';
import { selectCurrentUser } from '../../store/currentUserSlice';
import { selectIsForeground } from '../../store/deviceSlice';
import { selectToken } from '../../store/sessionSlice';

const SEND_TIMEOUT_MS = 15_000;

/** Owns a room's state and socket. Foreground and regained network connect at once, without backoff. */
export default function RoomConnection({ campsiteId }) {
  const store = useStore();
  const token = useSelector(selectToken);
  const userId = useSelector(selectCurrentUser)?.id;
  const isOnline = useIsOnline();
  const isForeground = useSelector(selectIsForeground);
  const reconnectRequestCount = useSelector(
    (state) => selectRoom(state, campsiteId).reconnectRequestCount,
  );
  const firstSendingEntry = useSelector((state) =>
    selectRoomOutbox(state, campsiteId).find((entry) => entry.errorCode === null),
  );

  useEffect(() => {
    const snapshot = selectRoomSnapshot(store.getState(), campsiteId);
    store.dispatch(roomCreated({ campsiteId, snapshot }));
  }, [store, campsiteId]);

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    const saveRoom = () =>
      store.dispatch(roomSaved(campsiteId, selectRoom(store.getState(), campsiteId)));
    const disconnect = connectToRoom(store, { campsiteId, userId, token, onSynced: saveRoom });
    return () => {
      disconnect();
      saveRoom();
    };
  }, [store, campsiteId, userId, token, isOnline, isForeground, reconnectRequestCount]);

  // Declared after the connection, whose cleanup saves the room before this one releases it.
  useEffect(() => () => store.dispatch(roomReleased(campsiteId)), [store, campsiteId]);

  useEffect(() => {
    if (!firstSendingEntry) return undefined;
    const timeoutId = setTimeout(() => store.dispatch(outboxTimedOut(campsiteId)), SEND_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [store, campsiteId, firstSendingEntry]);

  return null;
}
