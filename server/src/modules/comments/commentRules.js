import { pick, uniqBy } from 'lodash-es';

const POSITION_FIELDS = ['id', 'postId', 'parentId', 'threadNumber', 'sequenceNumber', 'createdAt'];

function getStatus(row, blockedUserIds) {
  if (row.deletedAt) return 'deleted';
  if (row.hidden) return 'hidden';
  return blockedUserIds.includes(row.userId) ? 'blocked' : 'visible';
}

/** Returns the Comment resource. One that is not visible keeps only its position in the thread. */
export function toComment(row, authorsById, blockedUserIds) {
  const status = getStatus(row, blockedUserIds);
  const { text = null, userId, parentUserId } = status === 'visible' ? row : {};
  return {
    ...pick(row, POSITION_FIELDS),
    status,
    text,
    author: authorsById.get(userId) ?? null,
    parentAuthor: authorsById.get(parentUserId) ?? null,
  };
}

/** Returns `{ userId, kind }` once for each user to notify of a comment by `commenterId`. */
export function listRecipients({ commenterId, postAuthorId, parentAuthorId }) {
  const recipients = [
    { userId: parentAuthorId, kind: 'reply' },
    { userId: postAuthorId, kind: 'comment' },
  ];
  return uniqBy(recipients, 'userId').filter(({ userId }) => userId && userId !== commenterId);
}
