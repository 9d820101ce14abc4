import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import findLast from 'lodash/findLast';
import { getSeoulDate } from './seoulTime';

const MAX_GROUP_GAP_MINUTES = 5;

/** An own message keeps its key from the outbox to the room, so that its row is not replaced. */
function getRowKey(message, isOwn) {
  return isOwn ? message.clientMessageId : message.id;
}

function canShareGroup(previousMessage, message) {
  return (
    // Two messages of deleted users can have different authors.
    message.userId !== null &&
    message.userId === previousMessage.userId &&
    !message.hidden &&
    !previousMessage.hidden &&
    differenceInMinutes(message.sentAt, previousMessage.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** Returns one list row for each of `messages`, which are stored messages followed by outbox entries. */
export function createChatRows(messages, { memberId, firstNewMessageId, blockedUserIds }) {
  const dates = messages.map((message) => getSeoulDate(message.sentAt));
  const latestSentMessage = findLast(messages, ({ id, userId }) => id && userId === memberId);

  const rows = messages.map((message, index) => {
    const isOwn = message.userId === memberId;
    const isFirstOfDay = index === 0 || dates[index] > dates[index - 1];
    const isFirstNew = message.id === firstNewMessageId;
    return {
      key: getRowKey(message, isOwn),
      message,
      isOwn,
      isFirstOfDay,
      isFirstNew,
      isFirstOfGroup: isFirstOfDay || isFirstNew || !canShareGroup(messages[index - 1], message),
      isLatestSent: message === latestSentMessage,
      isQuoteBlocked: blockedUserIds.has(message.replyTo?.author?.id),
    };
  });

  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    const isFollowedByStoredMessage = Boolean(nextRow?.message.id);
    return { ...row, isLastOfGroup: !isFollowedByStoredMessage || nextRow.isFirstOfGroup };
  });
}
