import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { createTestPost } from '../support/communityFactories.js';
import { requestAs, requestAsGuest, setUpTestServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

const likePost = (member, post) => requestAs(member).put(`/posts/${post.id}/like`);
const unlikePost = (member, post) => requestAs(member).delete(`/posts/${post.id}/like`);

test('counts a repeated like once', async () => {
  const [member, post] = [await createTestMember(), await createTestPost()];
  await likePost(member, post);

  const response = await likePost(member, post);

  expect(response.body).toEqual({ isLiked: true, likeCount: 1 });
});

test('keeps the count when a member without a like removes it', async () => {
  const post = await createTestPost();
  await likePost(await createTestMember(), post);

  const response = await unlikePost(await createTestMember(), post);

  expect(response.body).toEqual({ isLiked: false, likeCount: 1 });
});

test('accepts a like after its removal', async () => {
  const [member, post] = [await createTestMember(), await createTestPost()];
  await likePost(member, post);
  await unlikePost(member, post);

  const response = await likePost(member, post);

  expect(response.body).toEqual({ isLiked: true, likeCount: 1 });
});

test('reports isLiked only to the member who liked the post', async () => {
  const [member, post] = [await createTestMember(), await createTestPost()];
  await likePost(member, post);

  const memberResponse = await requestAs(member).get('/posts');
  const guestResponse = await requestAsGuest().get('/posts');

  expect(memberResponse.body.items).toMatchObject([{ isLiked: true, likeCount: 1 }]);
  expect(guestResponse.body.items).toMatchObject([{ isLiked: false, likeCount: 1 }]);
});

test('keeps likeCount exact under concurrent and duplicated requests', async () => {
  const post = await createTestPost();
  const likingMembers = await Promise.all(times(12, () => createTestMember()));
  const unlikingMembers = await Promise.all(times(8, () => createTestMember()));
  await Promise.all(unlikingMembers.map((member) => likePost(member, post)));

  await Promise.all([
    ...likingMembers.flatMap((member) => times(2, () => likePost(member, post))),
    ...unlikingMembers.flatMap((member) => times(2, () => unlikePost(member, post))),
  ]);

  const response = await requestAsGuest().get(`/posts/${post.id}`);
  expect(response.body.likeCount).toBe(12);
});
