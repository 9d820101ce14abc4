import { map, uniq } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';
import { assertAuthor } from '../posts/postRules.js';
import * as commentQueries from './commentQueries.js';
import { listRecipients, toComment } from './commentRules.js';

const INBOX_EXCERPT_LENGTH = 140;

function createNotFoundError(commentId) {
  return new ApiError('comment_not_found', `No visible comment has id ${commentId}`);
}

function toModerationTarget({ userId, text, hidden, post, parentAuthor, parentText }) {
  const context = parentText ? [{ author: parentAuthor, text: parentText }] : [];
  return {
    authorId: userId,
    content: { text, photos: [], isHidden: hidden, campsite: null, post, context },
  };
}

export function createCommentService(services) {
  const { database, clock, blockService, postService, inboxService } = services;

  async function getParent(transaction, postId, parentId) {
    const parent = await commentQueries.findComment(transaction, parentId);
    if (parent?.postId !== postId || parent.hidden) throw createNotFoundError(parentId);
    return parent;
  }

  async function refreshCommentCount(transaction, postId) {
    const commentCount = await commentQueries.countVisibleComments(transaction, postId);
    await postService.setCommentCount(transaction, postId, commentCount);
  }

  async function addInboxItems(transaction, post, comment, parent) {
    const recipients = listRecipients({
      commenterId: comment.userId,
      postAuthorId: post.userId,
      parentAuthorId: parent?.userId,
    });
    const excerpt = [...comment.text].slice(0, INBOX_EXCERPT_LENGTH).join('');
    for (const { userId, kind } of recipients) {
      const blockedUserIds = await blockService.listBlockedUserIds(userId, transaction);
      if (blockedUserIds.includes(comment.userId)) continue;
      await inboxService.addInboxItem(transaction, {
        userId,
        kind,
        actorId: comment.userId,
        postId: post.id,
        commentId: comment.id,
        details: { postTitle: post.title, excerpt },
      });
    }
  }

  async function saveComment(transaction, fields) {
    const { postId, parentId, userId, idempotencyKey } = fields;
    const post = await postService.lockVisiblePost(transaction, postId);
    const parent = parentId && (await getParent(transaction, postId, parentId));
    const commentId = await commentQueries.insertComment(transaction, {
      ...fields,
      rootSequenceNumber: parent?.threadNumber,
      createdAt: clock.getCurrentTime(),
    });
    if (!commentId) {
      return commentQueries.findCommentByIdempotencyKey(transaction, userId, idempotencyKey);
    }

    const comment = await commentQueries.findComment(transaction, commentId);
    await refreshCommentCount(transaction, postId);
    await addInboxItems(transaction, post, comment, parent);
    return comment;
  }

  async function updateComments(transaction, rows, changes) {
    const postIds = uniq(map(rows, 'postId'));
    await postService.lockPosts(transaction, postIds);
    await commentQueries.updateComments(transaction, map(rows, 'id'), changes);
    for (const postId of postIds) await refreshCommentCount(transaction, postId);
  }

  /** Erases the text and the author. The rows remain, because replies reference them. */
  async function deleteComments(transaction, rows) {
    const deletedAt = clock.getCurrentTime();
    await updateComments(transaction, rows, { text: null, userId: null, deletedAt });
    await inboxService.deleteInboxItems(transaction, { commentIds: map(rows, 'id') });
  }

  return {
    async listComments(postId, { viewerId, cursor, limit }) {
      const after = decodeCursor(cursor, ['integer', 'integer']);
      await postService.assertReadable(postId, viewerId);
      const rows = await commentQueries.listComments(database, postId, {
        viewerId,
        after,
        limit: limit + 1,
      });
      const page = createPage(rows, limit, (row) => [row.threadNumber, row.sequenceNumber]);
      return { ...page, items: page.items.map(toComment) };
    },

    /** A reply to a reply joins the same thread, so threads have one level. */
    async createComment(userId, { postId, parentId, text, idempotencyKey }) {
      const fields = { userId, postId, parentId, idempotencyKey };
      const row = await database.transaction((transaction) =>
        saveComment(transaction, { ...fields, text: normalizeRequiredText('text', text) }),
      );
      return toComment(row);
    },

    async deleteComment(userId, commentId) {
      const row = await commentQueries.findComment(database, commentId);
      if (!row) throw createNotFoundError(commentId);
      assertAuthor(row, userId);
      await database.transaction((transaction) => deleteComments(transaction, [row]));
    },

    /** Returns a Map with an entry for each comment that is not deleted, hidden or not. */
    async getModerationTargets(commentIds, transaction = database) {
      const rows = await commentQueries.listCommentsByIds(transaction, commentIds);
      return new Map(rows.map((row) => [row.id, toModerationTarget(row)]));
    },

    async setHidden(transaction, commentId, isHidden) {
      const rows = await commentQueries.listCommentsByIds(transaction, [commentId]);
      await updateComments(transaction, rows, { hidden: isHidden });
      if (isHidden) await inboxService.deleteInboxItems(transaction, { commentIds: [commentId] });
    },

    async deleteUserContent(transaction, userId) {
      await deleteComments(transaction, await commentQueries.listUserComments(transaction, userId));
    },
  };
}
