import { testServer } from './testServer.js';
import { createTestMember } from './userFactories.js';

/** Returns a board Post by `member`, or by a new member. Other properties are a PostInput's. */
export async function createTestPost({ member, ...input } = {}) {
  const author = member ?? (await createTestMember());
  return testServer.postService.createPost(author.id, {
    kind: 'board',
    title: 'How I pitch for a windy ridge',
    body: 'Low end into the wind.',
    ...input,
  });
}

export function createTestRecipe(fields) {
  return createTestPost({
    kind: 'recipe',
    title: 'Kimchi stew',
    body: 'Fry the pork.\nAdd water and simmer.',
    ingredients: ['300 g kimchi', '200 g pork belly'],
    servings: 2,
    cookMinutes: 30,
    ...fields,
  });
}

/** Returns a Comment by `member`, or by a new member. `parentId` makes it a reply. */
export async function createTestComment({
  member,
  postId,
  parentId,
  text = 'Thanks for the tip.',
}) {
  const author = member ?? (await createTestMember());
  return testServer.commentService.createComment(author.id, { postId, parentId, text });
}
