import { noop } from 'lodash-es';
import { WebSocketServer } from 'ws';
import { startEventListener } from '../../database/eventListener.js';
import { ApiError } from '../../errors.js';
import { SESSION_REVOKED_CHANNEL } from '../auth/authService.js';
import { authenticateHandshake, selectProtocol } from './chatHandshake.js';
import { CHAT_EVENT_CHANNEL } from './chatService.js';
import { createClientFrameHandler, toSocketError } from './clientFrameHandler.js';
import { broadcastFrame, closeWithError, sendFrame } from './frameDelivery.js';
import { startHeartbeat } from './heartbeat.js';
import { startPresence } from './presence.js';
import { createRoomRegistry } from './roomRegistry.js';

/** Holds 500 code points even when each is escaped as a surrogate pair, in 12 bytes. */
const MAX_FRAME_BYTE_COUNT = 8192;
const CLOSE_TIMEOUT_MS = 2000;
const SERVICE_RESTART_CLOSE_CODE = 1012;

/** Serves `/ws/chat?campsiteId=` on `httpServer`. */
export async function startChatSocketServer(httpServer, services) {
  const { config, logger } = services;
  const roomRegistry = createRoomRegistry();
  const answerFrames = createClientFrameHandler(services);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws/chat',
    maxPayload: MAX_FRAME_BYTE_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    handleProtocols: selectProtocol,
  });

  function closeAllSockets() {
    for (const socket of socketServer.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  const { isListening, stopEventListener } = await startEventListener({
    databaseUrl: config.databaseUrl,
    logger,
    handlersByChannel: {
      [CHAT_EVENT_CHANNEL]({ campsiteId, frame }) {
        broadcastFrame(roomRegistry.listRoomSockets(campsiteId), frame);
      },
      [SESSION_REVOKED_CHANNEL]({ sessionId }) {
        for (const socket of roomRegistry.listSessionSockets(sessionId)) {
          closeWithError(socket, new ApiError('session_expired'));
        }
      },
    },
    // An open socket would now miss messages and revocations. Reconnecting recovers both.
    onDisconnect: closeAllSockets,
  });
  const { stopPresence } = startPresence(services, roomRegistry);

  function joinRoom(socket, connection) {
    roomRegistry.addSocket(socket, connection);
    socket.on('close', () => roomRegistry.removeSocket(socket, connection));
    startHeartbeat(socket);
    answerFrames(socket, connection);
    sendFrame(socket, { type: 'room.joined' });
  }

  async function handleUpgrade(request, tcpSocket, head) {
    // Without a listener, a connection reset during authentication would end the process.
    tcpSocket.on('error', noop);
    const { connection, error } = await authenticateHandshake(services, request).then(
      (result) => ({ connection: result }),
      (thrownError) => ({ error: toSocketError(thrownError, logger) }),
    );

    // A refused socket is opened too, because the WebSocket API hides a handshake's HTTP status.
    socketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
      // ws closes the socket by itself after an oversized or corrupt frame.
      socket.on('error', noop);
      if (error) closeWithError(socket, error);
      else if (!isListening()) closeWithError(socket, new ApiError('database_unavailable'));
      else joinRoom(socket, connection);
    });
  }
  httpServer.on('upgrade', handleUpgrade);

  return {
    async stopChatSocketServer() {
      closeAllSockets();
      socketServer.close();
      await Promise.all([stopEventListener(), stopPresence()]);
    },
  };
}
