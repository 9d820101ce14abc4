import { randomUUID } from 'node:crypto';
import uniqueId from 'lodash/uniqueId';
import { createPage, mockServer } from './mockServer';

export function createTestAuthor(nickname) {
  return { id: randomUUID(), nickname };
}

export function createTestPost({ body = 'Low end into the wind.', ...fields } = {}) {
  return {
    id: randomUUID(),
    kind: 'board',
    topic: 'knowHow',
    title: 'Windy ridge',
    body,
    excerpt: body,
    photos: [],
    author: createTestAuthor('ridgewalker'),
    campsite: null,
    ingredients: null,
    servings: null,
    cookMinutes: null,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isAuthorBlocked: false,
    hidden: false,
    createdAt: '2027-05-13T23:00:00.000Z',
    editedAt: null,
    ...fields,
  };
}

export function createTestRecipe(fields) {
  return createTestPost({
    kind: 'recipe',
    topic: null,
    title: 'Kimchi stew',
    body: 'Fry the pork.\nAdd water and simmer.',
    ingredients: ['300 g kimchi', '200 g pork belly'],
    servings: 2,
    cookMinutes: 30,
    ...fields,
  });
}

/** `parent` makes it a reply. */
export function createTestComment({ parent, ...fields } = {}) {
  const sequenceNumber = Number(uniqueId());
  return {
    id: randomUUID(),
    parentId: parent?.id ?? null,
    threadNumber: parent?.threadNumber ?? sequenceNumber,
    sequenceNumber,
    status: 'visible',
    text: 'Which pegs?',
    author: createTestAuthor('tidepool'),
    parentAuthor: parent?.author ?? null,
    createdAt: '2027-05-14T00:00:00.000Z',
    ...fields,
  };
}

export function mockPost(post, comments = []) {
  const items = comments.map((comment) => ({ ...comment, postId: post.id }));
  mockServer.onGet(`/posts/${post.id}`).reply(200, post);
  mockServer.onGet(`/posts/${post.id}/comments`).reply(200, createPage(items));
}

/** Serves each of `posts` by id and in the feed of its kind. */
export function mockFeeds(posts) {
  mockServer
    .onGet('/posts')
    .reply(({ params }) => [200, createPage(posts.filter((post) => post.kind === params.kind))]);
  for (const post of posts) mockPost(post);
}
