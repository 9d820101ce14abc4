import sortBy from 'lodash/sortBy';

/** @import { ChatMessage } from '../services/apiTypes' */

export const MAX_MESSAGE_LENGTH = 500;

/** @returns {import('../services/apiTypes').ChatQuote} */
export function toQuote({ id, author, text, sequence, revision, hidden, deleted }) {
  return { id, author, text, sequence, revision, hidden, deleted };
}

function updateQuote(message, messagesById) {
  const original = message.replyTo && messagesById.get(message.replyTo.id);
  const isOutdated = original && original.revision > message.replyTo.revision;
  return isOutdated ? { ...message, replyTo: toQuote(original) } : message;
}

/**
 * Returns each message once, at its highest revision and in the room's order, whatever the order
 * in which frames and pages arrive.
 * @param {ChatMessage[]} messages
 * @param {ChatMessage[]} receivedMessages
 */
export function mergeMessages(messages, receivedMessages) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const message of receivedMessages) {
    const knownRevision = messagesById.get(message.id)?.revision ?? 0;
    if (message.revision >= knownRevision) messagesById.set(message.id, message);
  }
  return sortBy([...messagesById.values()], 'sequence').map((message) =>
    updateQuote(message, messagesById),
  );
}

/**
 * A room also holds deleted messages and changes below `oldestSequence`, which correct quotes and
 * any older page that is still in flight.
 */
export function listVisibleMessages({ messages, oldestSequence }, blockedUserIds = new Set()) {
  return messages.filter(
    ({ sequence, deleted, userId }) =>
      sequence >= oldestSequence && !deleted && !blockedUserIds.has(userId),
  );
}

/** On a first visit `lastReadSequence` is undefined, and no message is unread. */
export function listUnreadMessages(messages, { lastReadSequence = Infinity, memberId }) {
  return messages.filter(
    ({ sequence, hidden, userId }) => sequence > lastReadSequence && !hidden && userId !== memberId,
  );
}
