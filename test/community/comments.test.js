import { screen } from '@testing-library/react-native';
import Avatar from '../../src/components/common/Avatar';
import {
  createTestAuthor,
  createTestComment,
  createTestPost,
  mockFeeds,
  mockPost,
} from '../support/communityFixtures';
import { createTestMember } from '../support/factories';
import { createPage, listRequests, mockServer } from '../support/mockServer';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

// Counts renders: the post and every comment have an Avatar.
jest.mock('../../src/components/common/Avatar', () =>
  jest.fn(jest.requireActual('../../src/components/common/Avatar').default),
);

const member = createTestMember({ nickname: 'pinecone' });

async function openPost(post, comments) {
  mockPost(post, comments);
  await renderApp({ path: `posts/${post.id}`, member });
}

function mockCommentCreation(post, parent) {
  mockServer
    .onPost(`/posts/${post.id}/comments`)
    .reply(({ data }) => [
      201,
      createTestComment({ ...JSON.parse(data), postId: post.id, parent }),
    ]);
}

async function sendComment(text) {
  await enterText('Add a comment', text);
  await pressControl('Send comment');
}

test("marks only the post author's comments", async () => {
  const post = createTestPost();

  await openPost(post, [createTestComment(), createTestComment({ author: post.author })]);

  expect(await screen.findAllByText('Author')).toHaveLength(1);
});

test('shows a placeholder for a hidden comment', async () => {
  const comment = createTestComment({ status: 'hidden', text: null, author: null });

  await openPost(createTestPost(), [comment]);

  expect(await screen.findByText('Removed by moderator.')).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  const post = createTestPost();
  const firstPage = createPage([createTestComment()], 'page-2');
  const secondPage = createPage([createTestComment({ text: 'Last comment' })]);
  mockPost(post);
  mockServer
    .onGet(`/posts/${post.id}/comments`)
    .reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);

  await renderApp({ path: `posts/${post.id}` });

  expect(await screen.findByText('Last comment')).toBeOnTheScreen();
});

test('moves a sent comment from the input to the list', async () => {
  const post = createTestPost();
  mockCommentCreation(post);
  await openPost(post);

  await sendComment('Great tip');

  expect(await screen.findByText('Great tip')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('counts a new comment on the board', async () => {
  const post = createTestPost({ commentCount: 2 });
  mockFeeds([post]);
  mockCommentCreation(post);
  await renderApp({ path: 'community', member });
  await pressControl(/Windy ridge/);

  await sendComment('Great tip');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: '3 comments' })).toBeOnTheScreen();
});

test('continues the reply that a guest started after sign-in', async () => {
  const post = createTestPost();
  const parent = createTestComment({ author: createTestAuthor('tidepool') });
  mockPost(post, [parent]);
  mockCommentCreation(post, parent);
  await renderApp({ path: `posts/${post.id}` });
  await pressControl('Reply to tidepool');
  await completeSignIn(member);

  await sendComment('Steel ones');

  const [request] = listRequests('post', `/posts/${post.id}/comments`);
  expect(request.body).toEqual({ text: 'Steel ones', parentId: parent.id });
});

test('retries a failed comment with the same idempotency key', async () => {
  const post = createTestPost();
  mockServer.onPost(`/posts/${post.id}/comments`).networkError();
  await openPost(post);
  await sendComment('Great tip');

  await pressControl('Send comment');

  const [firstRequest, retry] = listRequests('post', `/posts/${post.id}/comments`);
  expect(retry.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(retry.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
});

test('does not count a retried comment that is already listed', async () => {
  const post = createTestPost({ commentCount: 1 });
  const comment = createTestComment({ postId: post.id, text: 'Great tip' });
  mockServer.onPost(`/posts/${post.id}/comments`).reply(201, comment);
  await openPost(post, [comment]);
  await screen.findByText('Great tip');

  await sendComment('Great tip');

  expect(screen.getByRole('button', { name: '1 comment' })).toBeOnTheScreen();
});

test('keeps an unsent comment after a restart', async () => {
  const post = createTestPost();
  await openPost(post);
  await enterText('Add a comment', 'Half a thought');

  await restartApp({ path: `posts/${post.id}` });

  expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
});

test('does not re-render the post or its comments during typing', async () => {
  await openPost(createTestPost(), [createTestComment({ text: 'Which pegs?' })]);
  await screen.findByText('Which pegs?');
  expect(Avatar).toHaveBeenCalled();
  Avatar.mockClear();

  await enterText('Add a comment', 'Steel');

  expect(Avatar).not.toHaveBeenCalled();
});

test("keeps the replies when the member's own comment is deleted", async () => {
  const ownComment = createTestComment({ author: member });
  const reply = createTestComment({ parent: ownComment, text: 'Steel ones' });
  mockServer.onDelete(`/comments/${ownComment.id}`).reply(204);
  await openPost(createTestPost({ commentCount: 2 }), [ownComment, reply]);

  await pressControl('Options for the comment by pinecone');
  await pressControl('Delete');
  await pressControl('Delete comment');

  expect(await screen.findByText('This comment was deleted.')).toBeOnTheScreen();
  expect(screen.getByText('Steel ones')).toBeOnTheScreen();
});

test('reports a comment', async () => {
  const comment = createTestComment({ author: createTestAuthor('tent_deals') });
  mockServer.onPost('/reports').reply(204);
  await openPost(createTestPost(), [comment]);

  await pressControl('Options for the comment by tent_deals');
  await pressControl('Report');
  await pressControl('Spam or resale', 'radio');
  await pressControl('Send report');

  expect(listRequests('post', '/reports')[0].body).toMatchObject({
    targetType: 'comment',
    targetId: comment.id,
  });
});

test('a suspended member gets an explanation instead of the comment field', async () => {
  const post = createTestPost();
  mockPost(post, []);

  await renderApp({ path: `posts/${post.id}`, member: { ...member, isSuspended: true } });

  expect(screen.getByText(/suspended your account/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a comment')).toBeNull();
});
