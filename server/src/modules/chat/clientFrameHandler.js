import pLimit from 'p-limit';
import { createRateLimiter } from '../../database/rateLimiter.js';
import { toApiError } from '../../middleware/errorHandling.js';
import { assertCanContribute } from '../users/userPermissions.js';
import { closeWithError, sendError, sendFrame } from './frameDelivery.js';
import { assertClientFrame, getSchemaValidator, parseFrame } from './frameValidation.js';

const REPORT_RATE_LIMIT = { name: 'chat_reports', limit: 20, windowSeconds: 60 };

/** Returns the ApiError to report for `error`, and logs `error` if the server is at fault. */
export function toSocketError(error, logger) {
  const apiError = toApiError(error);
  if (apiError.status >= 500) logger.error({ err: error }, 'chat socket operation failed');
  return apiError;
}

/** Returns `answerFrames(socket, connection)`, which answers each client frame with one frame. */
export function createClientFrameHandler(services) {
  const { database, logger, authService, chatService, reportService } = services;
  const reportRateLimiter = createRateLimiter(database, REPORT_RATE_LIMIT);
  const isId = getSchemaValidator('Id');

  /** Runs for each write: the user can be suspended, or the session end, while the socket is open. */
  async function authenticateContributor({ token }) {
    const session = token && (await authService.authenticateToken(token));
    assertCanContribute(session?.user);
    return session.user.id;
  }

  const handlersByFrameType = {
    ping: () => ({ type: 'pong' }),

    async 'message.send'({ text, clientMessageId, replyToId }, connection) {
      const message = await chatService.sendMessage({
        campsiteId: connection.campsiteId,
        userId: await authenticateContributor(connection),
        text,
        clientMessageId,
        replyToId,
      });
      return { type: 'message.ack', message };
    },

    async 'report.create'({ messageId, reason }, connection) {
      const userId = await authenticateContributor(connection);
      await reportRateLimiter.consumePoint(userId);
      await reportService.createReport(userId, { targetType: 'chat', targetId: messageId, reason });
      return { type: 'report.ack', messageId };
    },
  };

  async function answerFrame(socket, connection, data) {
    let frame;
    try {
      frame = parseFrame(data);
      assertClientFrame(frame);
      sendFrame(socket, await handlersByFrameType[frame.type](frame, connection));
    } catch (thrownError) {
      const error = toSocketError(thrownError, logger);
      const clientMessageId = isId(frame?.clientMessageId) ? frame.clientMessageId : undefined;
      if (error.code === 'session_expired') closeWithError(socket, error);
      else sendError(socket, error, clientMessageId);
    }
  }

  return function answerFrames(socket, connection) {
    // One frame at a time keeps a sender's messages in order. Pausing bounds the queue.
    const runInOrder = pLimit(1);
    socket.on('message', (data) => {
      socket.pause();
      runInOrder(async () => {
        await answerFrame(socket, connection, data);
        if (runInOrder.pendingCount === 0) socket.resume();
      });
    });
  };
}
