import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reconnectRequested, roomClosed, roomOpened, selectRoom } from '../store/chatRoomsSlice';
import { selectLastReadSequence, selectRoomOutbox } from '../store/chatSlice';
import { listUnreadMessages, listVisibleMessages } from '../utils/chatMessages';
import { useBlockedUserIds } from './useBlockedUserIds';
import { useIsOnline } from './useIsOnline';
import { useMember } from './useMember';

const OFFLINE_ERROR = { code: 'network_error' };

/** Keeps a campsite's room connected while the caller is mounted. Callers share one socket. */
export function useChatRoom(campsiteId) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const memberId = useMember()?.id;
  const blockedUserIds = useBlockedUserIds();
  const room = useSelector((state) => selectRoom(state, campsiteId));
  const outbox = useSelector((state) => selectRoomOutbox(state, campsiteId));
  const lastReadSequence = useSelector((state) => selectLastReadSequence(state, campsiteId));
  const { messages, oldestSequence } = room;

  useEffect(() => {
    dispatch(roomOpened(campsiteId));
    return () => dispatch(roomClosed(campsiteId));
  }, [dispatch, campsiteId]);

  const visibleMessages = useMemo(
    () => listVisibleMessages({ messages, oldestSequence }, blockedUserIds),
    [messages, oldestSequence, blockedUserIds],
  );

  return {
    ...room,
    campsiteId,
    memberId,
    blockedUserIds,
    outbox,
    messages: visibleMessages,
    unreadMessages: listUnreadMessages(visibleMessages, { lastReadSequence, memberId }),
    isLoaded: room.revision !== null,
    status: isOnline ? room.status : 'offline',
    syncError: isOnline ? room.syncError : OFFLINE_ERROR,
    reconnect: () => dispatch(reconnectRequested({ campsiteId })),
  };
}
