import { ApiError } from '../../errors.js';
import { toPhoto } from '../photos/photoResources.js';
import { createPostFeeds } from './postFeeds.js';
import * as postQueries from './postQueries.js';
import { assertAuthor, hasSameContent, normalizePostContent } from './postRules.js';

function createNotFoundError(postId) {
  return new ApiError('post_not_found', `No visible post has id ${postId}`);
}

function toModerationTarget(row) {
  return {
    authorId: row.userId,
    content: {
      text: [...(row.ingredients ?? []), row.body].join('\n'),
      photos: row.photos.map(toPhoto),
      isHidden: row.hidden,
      campsite: row.campsite,
      post: { id: row.id, title: row.title, isHidden: row.hidden },
      context: [],
    },
  };
}

export function createPostService(services) {
  const { database, clock, photoService, campsiteService, inboxService } = services;

  async function getPost(postId, viewerId, transaction = database) {
    const post = await postQueries.findReadablePost(transaction, postId, viewerId);
    if (!post) throw createNotFoundError(postId);
    return { ...post, photos: post.photos.map(toPhoto) };
  }

  /** Every write to a post, its likes or its comments takes the post's row lock first. */
  async function lockVisiblePost(transaction, postId) {
    const [row] = await postQueries.lockPosts(transaction, [postId]);
    if (!row || row.hidden) throw createNotFoundError(postId);
    return row;
  }

  async function validateInput({ photoIds = [], ...input }) {
    const content = normalizePostContent(input);
    if (content.campsiteId) await campsiteService.getCampsite(content.campsiteId);
    return { content, photoIds };
  }

  function attachPhotos(transaction, { postId, userId, photoIds }) {
    const owner = { ownerType: 'post', ownerId: postId };
    return photoService.setAttachedPhotos(transaction, { ...owner, userId, photoIds });
  }

  async function replaceContent(transaction, { postId, userId, content, photoIds }) {
    const row = await lockVisiblePost(transaction, postId);
    assertAuthor(row, userId);
    if (content.kind !== row.kind) {
      throw new ApiError('invalid_request', `kind must be ${row.kind}, received ${content.kind}`);
    }
    const post = await getPost(postId, userId, transaction);
    if (hasSameContent(post, content, photoIds)) return post;

    const editedAt = clock.getCurrentTime();
    await postQueries.updatePostContent(transaction, postId, { ...content, editedAt });
    await attachPhotos(transaction, { postId, userId, photoIds });
    return getPost(postId, userId, transaction);
  }

  async function deletePosts(transaction, postIds) {
    await postQueries.deletePosts(transaction, postIds);
    await photoService.detachPhotos(transaction, 'post', postIds);
    await inboxService.deleteInboxItems(transaction, { postIds });
  }

  return {
    ...createPostFeeds(services),
    getPost,
    lockVisiblePost,
    lockPosts: postQueries.lockPosts,

    async assertReadable(postId, viewerId) {
      const isReadable = await postQueries.isPostReadable(database, postId, viewerId);
      if (!isReadable) throw createNotFoundError(postId);
    },

    async createPost(userId, input, idempotencyKey = null) {
      const { content, photoIds } = await validateInput(input);
      return database.transaction(async (transaction) => {
        const createdAt = clock.getCurrentTime();
        const fields = { ...content, userId, idempotencyKey, createdAt };
        const newPostId = await postQueries.insertPost(transaction, fields);
        if (newPostId) {
          await attachPhotos(transaction, { postId: newPostId, userId, photoIds });
          return getPost(newPostId, userId, transaction);
        }
        // After a lost response, the author can change the draft before the retry.
        const [postId] = await postQueries.listPostIds(transaction, { userId, idempotencyKey });
        return replaceContent(transaction, { postId, userId, content, photoIds });
      });
    },

    async updatePost(userId, postId, input) {
      const { content, photoIds } = await validateInput(input);
      const post = await database.transaction((transaction) =>
        replaceContent(transaction, { postId, userId, content, photoIds }),
      );
      await photoService.deleteDetachedPhotos();
      return post;
    },

    async deletePost(userId, postId) {
      await database.transaction(async (transaction) => {
        const [row] = await postQueries.lockPosts(transaction, [postId]);
        if (!row) throw createNotFoundError(postId);
        assertAuthor(row, userId);
        await deletePosts(transaction, [postId]);
      });
      await photoService.deleteDetachedPhotos();
    },

    setLiked(userId, postId, isLiked) {
      return database.transaction(async (transaction) => {
        const row = await lockVisiblePost(transaction, postId);
        const writeLike = isLiked ? postQueries.addLike : postQueries.removeLike;
        const rowCount = await writeLike(transaction, { postId, userId }, clock.getCurrentTime());
        const likeCount = row.likeCount + (isLiked ? rowCount : -rowCount);
        await postQueries.updatePost(transaction, postId, { likeCount });
        return { isLiked, likeCount };
      });
    },

    async setCommentCount(transaction, postId, commentCount) {
      await postQueries.updatePost(transaction, postId, { commentCount });
    },

    /** Returns a Map with an entry for each existing post, hidden or not. */
    async getModerationTargets(postIds, transaction = database) {
      const rows = await postQueries.listPostsByIds(transaction, postIds);
      return new Map(rows.map((row) => [row.id, toModerationTarget(row)]));
    },

    async setHidden(transaction, postId, isHidden) {
      await postQueries.updatePost(transaction, postId, { hidden: isHidden });
      if (isHidden) await inboxService.deleteInboxItems(transaction, { postIds: [postId] });
    },

    /** Call `photoService.deleteDetachedPhotos()` after the commit to remove the photo files. */
    async deleteUserContent(transaction, userId) {
      await deletePosts(transaction, await postQueries.listPostIds(transaction, { userId }));
    },
  };
}
