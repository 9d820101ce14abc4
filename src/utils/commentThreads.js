import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

/**
 * Returns the comments of `pages` in thread order. A comment that was added locally can arrive
 * again in a later page, and a deleted one remains only at the start of a thread that has replies.
 */
export function listThreadedComments(pages) {
  const comments = uniqBy(
    pages.flatMap((page) => page.items),
    'id',
  );
  const activeThreadNumbers = new Set(
    comments.filter(({ status }) => status !== 'deleted').map((comment) => comment.threadNumber),
  );
  const listedComments = comments.filter(
    ({ status, parentId, threadNumber }) =>
      status !== 'deleted' || (parentId === null && activeThreadNumbers.has(threadNumber)),
  );
  return sortBy(listedComments, ['threadNumber', 'sequenceNumber']);
}

/** Threads have one level, so the indentation does not show whom a reply to a reply answers. */
export function isReplyToReply(comment, comments) {
  return comments.some(({ id, parentId }) => id === comment.parentId && parentId !== null);
}
