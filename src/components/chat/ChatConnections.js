import union from 'lodash/union';
import { useSelector } from 'react-redux';
import { selectOpenRoomIds } from '../../store/chatRoomsSlice';
import { selectPendingEntries } from '../../store/chatSlice';
import RoomConnection from './RoomConnection';

/** Holds one connection for each room that is on screen or has a message to send. */
export default function ChatConnections() {
  const openRoomIds = useSelector(selectOpenRoomIds);
  const sendingRoomIds = useSelector(selectPendingEntries).map((entry) => entry.campsiteId);

  return union(openRoomIds, sendingRoomIds).map((campsiteId) => (
    <RoomConnection key={campsiteId} campsiteId={campsiteId} />
  ));
}
