import { screen } from '@testing-library/react-native';
import {
  createTestAuthor,
  createTestPost,
  mockFeeds,
  mockPost,
} from '../support/communityFixtures';
import { createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { createTestPhoto } from '../support/fakePhotoLibrary';
import { createProblemReply, mockServer } from '../support/mockServer';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

const member = createTestMember({ nickname: 'pinecone' });

async function openPost(post, comments) {
  mockPost(post, comments);
  await renderApp({ path: `posts/${post.id}`, member });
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
