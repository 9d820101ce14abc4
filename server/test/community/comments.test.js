import { randomUUID } from 'node:crypto';
import { map, times } from 'lodash-es';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestComment, createTestPost } from '../support/communityFactories.js';
import { requestAs, requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

let postAuthor;
let commenter;
let postId;

beforeEach(async () => {
  postAuthor = await createTestMember({ nickname: 'ridgewalker' });
  commenter = await createTestMember({ nickname: 'pinecone' });
  postId = (await createTestPost({ member: postAuthor, title: 'Windy ridge' })).id;
});

function sendComment(member, input, idempotencyKey = randomUUID()) {
  return requestAs(member)
    .post(`/posts/${postId}/comments`)
    .set('Idempotency-Key', idempotencyKey)
    .send(input);
}

async function listComments(member = null) {
  const response = await requestAs(member).get(`/posts/${postId}/comments`);
  return response.body.items;
}

async function getCommentCount() {
  const response = await requestAsGuest().get(`/posts/${postId}`);
  return response.body.commentCount;
}

async function listInboxItems(member) {
  const response = await requestAs(member).get('/inbox');
  return response.body.items;
}

describe('threads', () => {
  test('lists each comment before its replies, oldest first', async () => {
    const question = await createTestComment({ postId, text: 'Question' });
    await createTestComment({ postId, text: 'Remark' });
    const answer = await createTestComment({ postId, parentId: question.id, text: 'Answer' });
    await createTestComment({ postId, parentId: answer.id, text: 'Thanks' });

    expect(map(await listComments(), 'text')).toEqual(['Question', 'Answer', 'Thanks', 'Remark']);
  });

  test('names the author whom a reply answers', async () => {
    const question = await createTestComment({ member: commenter, postId });

    const response = await sendComment(postAuthor, { text: '30 cm.', parentId: question.id });

    expect(response.body.parentAuthor.nickname).toBe('pinecone');
  });

  test('continues a thread on the next page', async () => {
    const question = await createTestComment({ postId, text: 'Question' });
    await createTestComment({ postId, text: 'Remark' });
    await createTestComment({ postId, parentId: question.id, text: 'Answer' });
    const path = `/posts/${postId}/comments`;
    const { body: firstPage } = await requestAsGuest().get(path).query({ limit: 1 });

    const response = await requestAsGuest().get(path).query({ cursor: firstPage.nextCursor });

    expect(map(response.body.items, 'text')).toEqual(['Answer', 'Remark']);
  });

  test('returns comment_not_found for a parent on another post', async () => {
    const otherComment = await createTestComment({ postId: (await createTestPost()).id });

    const response = await sendComment(commenter, { text: 'Reply', parentId: otherComment.id });

    expect(response.body.code).toBe('comment_not_found');
  });

  test.each([
    ['blank text', ' \n '],
    ['1,001 characters', 'a'.repeat(1001)],
  ])('returns 400 for %s', async (_description, text) => {
    const response = await sendComment(commenter, { text });

    expect(response.status).toBe(400);
  });

  test('returns the first comment for a repeated idempotency key', async () => {
    const idempotencyKey = randomUUID();
    const firstResponse = await sendComment(commenter, { text: 'Hello' }, idempotencyKey);

    const secondResponse = await sendComment(commenter, { text: 'Hello' }, idempotencyKey);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await listComments()).toHaveLength(1);
  });

  test('keeps commentCount exact under concurrent requests', async () => {
    await Promise.all(times(15, () => sendComment(commenter, { text: 'Hello' })));

    expect(await getCommentCount()).toBe(15);
  });
});

describe('withheld comments', () => {
  test('drops a deleted comment from the list and the count', async () => {
    const comment = await createTestComment({ member: commenter, postId });

    await requestAs(commenter).delete(`/comments/${comment.id}`);

    expect(await listComments()).toEqual([]);
    expect(await getCommentCount()).toBe(0);
  });

  test('keeps the replies to a deleted comment under a placeholder', async () => {
    const comment = await createTestComment({ member: commenter, postId });
    await createTestComment({ postId, parentId: comment.id, text: 'Answer' });

    await requestAs(commenter).delete(`/comments/${comment.id}`);

    expect(await listComments()).toMatchObject([
      { status: 'deleted', text: null, author: null },
      { status: 'visible', text: 'Answer' },
    ]);
  });

  test("does not let the post's author delete another member's comment", async () => {
    const comment = await createTestComment({ member: commenter, postId });

    const response = await requestAs(postAuthor).delete(`/comments/${comment.id}`);

    expect(response.status).toBe(403);
  });

  test('withholds the text and author of a hidden comment', async () => {
    const comment = await createTestComment({ postId });

    await testServer.commentService.setHidden(testServer.database, comment.id, true);

    expect(await listComments()).toMatchObject([{ status: 'hidden', text: null, author: null }]);
    expect(await getCommentCount()).toBe(0);
  });

  test("withholds a blocked user's comment from the blocker only", async () => {
    await createTestComment({ member: commenter, postId, text: 'Hello' });

    await testServer.blockService.blockUser(postAuthor.id, commenter.id);

    expect(await listComments(postAuthor)).toMatchObject([{ status: 'blocked', text: null }]);
    expect(await listComments()).toMatchObject([{ text: 'Hello' }]);
  });

  test("deleteUserContent removes only that user's comments", async () => {
    await createTestComment({ member: commenter, postId, text: 'Own comment' });
    await createTestComment({ postId, text: 'Other comment' });

    await testServer.commentService.deleteUserContent(testServer.database, commenter.id);

    expect(map(await listComments(), 'text')).toEqual(['Other comment']);
    expect(await getCommentCount()).toBe(1);
  });
});

describe('inbox items', () => {
  test("notifies the post's author of a comment", async () => {
    await createTestComment({ member: commenter, postId, text: 'Which pegs?' });

    expect(await listInboxItems(postAuthor)).toMatchObject([
      {
        kind: 'comment',
        postId,
        actor: { nickname: 'pinecone' },
        details: { postTitle: 'Windy ridge', excerpt: 'Which pegs?' },
      },
    ]);
  });

  test("notifies a comment's author of a reply", async () => {
    const comment = await createTestComment({ member: commenter, postId });

    await createTestComment({ member: postAuthor, postId, parentId: comment.id });

    expect(await listInboxItems(commenter)).toMatchObject([{ kind: 'reply' }]);
  });

  test('notifies the author of both the post and the parent once', async () => {
    const comment = await createTestComment({ member: postAuthor, postId });

    await createTestComment({ member: commenter, postId, parentId: comment.id });

    expect(await listInboxItems(postAuthor)).toMatchObject([{ kind: 'reply' }]);
  });

  test("adds none for the member's own comment", async () => {
    await createTestComment({ member: postAuthor, postId });

    expect(await listInboxItems(postAuthor)).toEqual([]);
  });

  test('adds none for a comment by a blocked user', async () => {
    await testServer.blockService.blockUser(postAuthor.id, commenter.id);

    await createTestComment({ member: commenter, postId });

    expect(await testServer.database('inboxItems')).toEqual([]);
  });

  test('removes the item of a deleted comment', async () => {
    const comment = await createTestComment({ member: commenter, postId });

    await requestAs(commenter).delete(`/comments/${comment.id}`);

    expect(await listInboxItems(postAuthor)).toEqual([]);
  });

  test('stores no comment when its inbox item cannot be stored', async () => {
    vi.spyOn(testServer.inboxService, 'addInboxItem').mockRejectedValue(new Error('Insert failed'));

    await sendComment(commenter, { text: 'Hello' }).expect(500);

    expect(await listComments()).toEqual([]);
  });
});
