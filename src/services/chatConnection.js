import { connectionChanged, messageReceived, selectRoom } from '../store/chatRoomsSlice';
import { endSession, selectToken } from '../store/sessionSlice';
import { startOutboxSender } from './chatOutboxSender';
import { openChatSocket } from './chatSocket';
import { createChatSynchronizer } from './chatSynchronizer';

/**
 * Keeps a room in the store current and sends the outbox of `userId`, the owner of `token`.
 * Returns a function that disconnects.
 */
export function connectToRoom(store, { campsiteId, userId, token, onSynced }) {
  const { dispatch, getState } = store;
  const synchronizer = createChatSynchronizer(store, campsiteId, handleSynced);
  const { sendFrame, closeSocket } = openChatSocket({
    campsiteId,
    token,
    onFrame: handleFrame,
    onDisconnect: () => handleDisconnect('reconnecting'),
  });
  /** Exists from `room.joined` until the socket closes. */
  let outboxSender = null;

  function handleSynced() {
    if (outboxSender) dispatch(connectionChanged({ campsiteId, status: 'live' }));
    onSynced();
  }

  function handleDisconnect(status) {
    outboxSender?.stopSender();
    outboxSender = null;
    const room = selectRoom(getState(), campsiteId);
    const updatedAt = room.status === 'live' ? Date.now() : room.updatedAt;
    dispatch(connectionChanged({ campsiteId, status, updatedAt, participantCount: null }));
  }

  function handleError(frame) {
    if (frame.code !== 'session_expired') outboxSender?.handleRefusal(frame);
    else if (token === selectToken(getState())) dispatch(endSession('expired'));
  }

  function handleFrame(frame) {
    switch (frame.type) {
      case 'room.joined':
        outboxSender = startOutboxSender(store, { campsiteId, userId, sendFrame });
        synchronizer.requestSync();
        break;
      case 'room.changed':
        synchronizer.requestSync();
        break;
      case 'message.new':
      case 'message.hidden':
      case 'message.restored':
      case 'message.deleted':
        synchronizer.applyChange(frame.message);
        break;
      case 'message.ack':
        dispatch(messageReceived({ campsiteId, message: frame.message }));
        break;
      case 'presence':
        dispatch(connectionChanged({ campsiteId, participantCount: frame.participantCount }));
        break;
      case 'error':
        handleError(frame);
        break;
    }
  }

  // History does not wait for the socket, which some networks block.
  synchronizer.requestSync();

  return function disconnectFromRoom() {
    synchronizer.stopSynchronizer();
    closeSocket();
    handleDisconnect('connecting');
  };
}
