import { uniqBy } from 'lodash-es';

function getStatus(row) {
  if (row.deletedAt) return 'deleted';
  if (row.hidden) return 'hidden';
  return row.isAuthorBlocked ? 'blocked' : 'visible';
}

/** Returns the Comment resource. One that is not visible keeps only its position in the thread. */
export function toComment(row) {
  const status = getStatus(row);
  const { text = null, author = null, parentAuthor = null } = status === 'visible' ? row : {};
  return {
    id: row.id,
    postId: row.postId,
    parentId: row.parentId,
    threadNumber: row.threadNumber,
    sequenceNumber: row.sequenceNumber,
    createdAt: row.createdAt,
    status,
    text,
    author,
    parentAuthor,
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
