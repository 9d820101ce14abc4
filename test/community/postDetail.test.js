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
import { fakeAdapters } from '../support/fakeAdapters';
import { createTestPhoto } from '../support/fakePhotoLibrary';
import { createPage, createProblemReply, listRequests, mockServer } from '../support/mockServer';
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

describe('a post', () => {
  test('carries the edited mark', async () => {
    await openPost(createTestPost({ editedAt: '2027-05-14T00:30:00.000Z' }));

    expect(await screen.findByText('2 h ago · edited')).toBeOnTheScreen();
  });

  test('shows "Deleted user" for a deleted author', async () => {
    await openPost(createTestPost({ author: null }));

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  test('opens a link of its body in the in-app browser', async () => {
    await openPost(createTestPost({ body: 'See https://pegs.example/steel first.' }));

    await pressControl('https://pegs.example/steel', 'link');

    const webView = await screen.findByTestId('web-view');
    expect(webView.props.source.uri).toBe('https://pegs.example/steel');
  });

  test('opens the viewer at the pressed photo', async () => {
    await openPost(createTestPost({ photos: [createTestPhoto(), createTestPhoto()] }));

    await pressControl('View photo 2 full screen');

    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
  });

  test('is shared as a deep link', async () => {
    const post = createTestPost({ title: 'Windy ridge' });
    await openPost(post);

    await pressControl('Share');

    expect(fakeAdapters.systemActions.shareMessage).toHaveBeenCalledWith(
      `Windy ridge\npitchlight://posts/${post.id}`,
    );
  });

  test('drops its stored copy once the server withholds it', async () => {
    const post = createTestPost({ title: 'Windy ridge' });
    await openPost(post);
    mockServer.onGet(`/posts/${post.id}`).reply(...createProblemReply(404, 'post_not_found'));

    await restartApp({ path: `posts/${post.id}` });

    expect(await screen.findByText('This post was deleted or removed.')).toBeOnTheScreen();
    expect(screen.queryByText('Windy ridge')).toBeNull();
  });

  test('tells its author that a moderator hid it', async () => {
    await openPost(createTestPost({ author: member, hidden: true }));

    expect(await screen.findByText('Only you can see this post.')).toBeOnTheScreen();
  });

  test('is replaced by a notice when its author is blocked', async () => {
    await openPost(createTestPost({ isAuthorBlocked: true }));

    expect(await screen.findByText('You blocked this author')).toBeOnTheScreen();
  });

  test('offers a reader neither Edit nor Delete', async () => {
    await openPost(createTestPost());

    await pressControl('More options');

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  test('leaves the board after its author confirms the deletion', async () => {
    const post = createTestPost({ author: member });
    mockFeeds([post]);
    await renderApp({ path: 'community', member });
    await pressControl(/Windy ridge/);
    mockServer.onDelete(`/posts/${post.id}`).reply(204);
    mockFeeds([]);

    await pressControl('More options');
    await pressControl('Delete');
    await pressControl('Delete post');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  test('leaves the board after its author is blocked', async () => {
    const post = createTestPost({ author: createTestAuthor('tent_deals') });
    mockFeeds([post]);
    await renderApp({ path: 'community', member });
    await pressControl(/Windy ridge/);
    mockServer.onPut(`/me/blocks/${post.author.id}`).reply(204);
    mockFeeds([]);

    await pressControl('More options');
    await pressControl('Block tent_deals');
    await pressControl('Block');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  test('is not listed offline after its author is blocked', async () => {
    const post = createTestPost({ author: createTestAuthor('tent_deals') });
    mockServer.onPut(`/me/blocks/${post.author.id}`).reply(204);
    mockServer.onGet('/posts').networkError();
    await openPost(post);
    mockPost({ ...post, isAuthorBlocked: true });
    await pressControl('More options');
    await pressControl('Block tent_deals');
    await pressControl('Block');

    await restartApp({ path: 'community' });

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  });
});

describe('comments', () => {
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
});
