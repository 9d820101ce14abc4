import { randomUUID } from 'node:crypto';
import { publishEvent } from '../../database/events.js';
import { createRateLimiter } from '../../database/rateLimiter.js';
import { ApiError } from '../../errors.js';
import { createPageLoader } from './messagePages.js';
import * as messageQueries from './messageQueries.js';
import { toChatMessage, toModerationTarget } from './messageResources.js';
import { normalizeMessageText } from './messageRules.js';
import { getRoomRevision, incrementRoomRevision } from './roomQueries.js';

/** Carries `{ campsiteId, frame }`; each process sends `frame` to its sockets in that room. */
export const CHAT_EVENT_CHANNEL = 'chat_event';

const MESSAGE_RATE_LIMIT = { name: 'chat_messages', limit: 20, windowSeconds: 30 };
const MODERATION_CONTEXT_COUNT = 3;

async function getMessage(database, messageId) {
  const row = await messageQueries.findMessage(database, messageId);
  if (!row) throw new ApiError('message_not_found', `No message has id ${messageId}`);
  return toChatMessage(row);
}

/** Returns the message, which its room receives as a `frameType` frame on commit. */
async function publishMessage(transaction, messageId, frameType) {
  const message = await getMessage(transaction, messageId);
  await publishEvent(transaction, CHAT_EVENT_CHANNEL, {
    campsiteId: message.campsiteId,
    frame: { type: frameType, message },
  });
  return message;
}

async function changeMessage(transaction, { id, campsiteId }, changes, frameType) {
  const revision = await incrementRoomRevision(transaction, campsiteId);
  await messageQueries.updateMessage(transaction, id, { ...changes, revision });
  await publishMessage(transaction, id, frameType);
}

export function createChatService({ database, clock, campsiteService, blockService }) {
  const rateLimiter = createRateLimiter(database, MESSAGE_RATE_LIMIT);
  const loadPage = createPageLoader(database);

  async function findSentMessage(idempotencyKey) {
    const messageId = await messageQueries.findMessageId(database, idempotencyKey);
    return messageId && getMessage(database, messageId);
  }

  /** Stores a message and broadcasts it on commit. */
  async function createMessage({
    campsiteId,
    userId,
    text,
    replyToId = null,
    clientMessageId = randomUUID(),
    sentAt,
  }) {
    const fields = { campsiteId, userId, clientMessageId, replyToId };
    const normalizedText = normalizeMessageText(text);
    if (
      replyToId &&
      !(await messageQueries.findMessageId(database, { id: replyToId, campsiteId }))
    ) {
      throw new ApiError('message_not_found', `replyToId ${replyToId} is not in this room`);
    }

    return database.transaction(async (transaction) => {
      const revision = await incrementRoomRevision(transaction, campsiteId);
      const messageId = await messageQueries.insertMessage(transaction, {
        ...fields,
        text: normalizedText,
        sequence: revision,
        revision,
        // Read under the room's lock, so that sentAt increases with sequence.
        sentAt: sentAt ?? clock.getCurrentTime(),
      });
      return publishMessage(transaction, messageId, 'message.new');
    });
  }

  return {
    createMessage,

    /** Creates a message within the rate limit. A known `clientMessageId` returns the stored one. */
    async sendMessage({ campsiteId, userId, text, replyToId, clientMessageId = randomUUID() }) {
      const idempotencyKey = { campsiteId, userId, clientMessageId };
      const sentMessage = await findSentMessage(idempotencyKey);
      if (sentMessage) return sentMessage;

      await rateLimiter.consumePoint(userId);
      try {
        return await createMessage({ ...idempotencyKey, text, replyToId });
      } catch (error) {
        // A resend on another socket committed first.
        if (error.constraint !== 'chat_messages_client_id_unique') throw error;
        return findSentMessage(idempotencyKey);
      }
    },

    async listMessages(campsiteId, { viewerId, direction, cursor, limit }) {
      // Read before the rows: a client that continues from `revision` then misses no change.
      const revision = await getRoomRevision(database, campsiteId);
      // Only a room without messages can belong to an unknown campsite.
      if (revision === 0) await campsiteService.getCampsite(campsiteId);

      const excludedUserIds = viewerId ? await blockService.listBlockedUserIds(viewerId) : [];
      return loadPage({ campsiteId, revision, excludedUserIds, direction, cursor, limit });
    },

    async deleteMessage(userId, messageId) {
      const message = await getMessage(database, messageId);
      if (message.userId !== userId) {
        throw new ApiError('forbidden', `Message ${messageId} belongs to another user`);
      }
      if (message.deleted) return;
      await database.transaction((transaction) =>
        changeMessage(transaction, message, { text: null, deleted: true }, 'message.deleted'),
      );
    },

    /** Returns a Map by id that includes hidden text. A deleted message has no entry. */
    async getModerationTargets(messageIds, transaction = database) {
      const rows = await messageQueries.listMessagesWithContext(
        transaction,
        messageIds,
        MODERATION_CONTEXT_COUNT,
      );
      return new Map(rows.map((row) => [row.id, toModerationTarget(row)]));
    },

    async setHidden(transaction, messageId, isHidden) {
      const message = await getMessage(transaction, messageId);
      if (message.deleted || message.hidden === isHidden) return;
      const frameType = isHidden ? 'message.hidden' : 'message.restored';
      await changeMessage(transaction, message, { hidden: isHidden }, frameType);
    },

    async deleteUserContent(transaction, userId) {
      const rooms = await messageQueries.listUserMessageIdsByRoom(transaction, userId);
      for (const { campsiteId, messageIds } of rooms) {
        const revision = await incrementRoomRevision(transaction, campsiteId, messageIds.length);
        await messageQueries.eraseMessages(transaction, messageIds, revision);
        await publishEvent(transaction, CHAT_EVENT_CHANNEL, {
          campsiteId,
          frame: { type: 'room.changed' },
        });
      }
    },
  };
}
