import { fireEvent, screen } from '@testing-library/react-native';
import { createTestPost, createTestRecipe, mockFeeds } from '../support/communityFixtures';
import { createTestCampsite, createTestMember } from '../support/factories';
import { receiveUrl, setOnline } from '../support/fakeDevice';
import { createPage, createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, enterText, pressControl, renderApp, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

function getLastFeedParams() {
  return listRequests('get', '/posts').at(-1).params;
}

async function openCommunity(posts, member) {
  mockFeeds(posts);
  await renderApp({ path: 'community', member });
}

describe('feeds', () => {
  test('invites the first post on an empty board', async () => {
    await openCommunity([]);

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write a post' })).toBeOnTheScreen();
  });

  test('loads the board on Retry after a failure', async () => {
    mockServer.onGet('/posts').reply(...createProblemReply(500, 'internal_error'));
    await renderApp({ path: 'community' });
    mockFeeds([createTestPost({ title: 'Windy ridge' })]);

    await pressControl('Retry');

    expect(await screen.findByText('Windy ridge')).toBeOnTheScreen();
  });

  test('combines Popular with a topic', async () => {
    await openCommunity([]);

    await pressControl('Popular');
    await pressControl('Gear');

    expect(getLastFeedParams()).toMatchObject({ kind: 'board', sort: 'popular', topic: 'gear' });
  });

  test('appends the next page at the end of the list', async () => {
    const firstPage = createPage([createTestPost({ title: 'Newer post' })], 'page-2');
    const secondPage = createPage([createTestPost({ title: 'Older post' })]);
    mockServer.onGet('/posts').reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);

    await renderApp({ path: 'community' });

    expect(await screen.findByText('Older post')).toBeOnTheScreen();
    expect(screen.getByText('Newer post')).toBeOnTheScreen();
  });

  test('searches once, after typing pauses', async () => {
    await openCommunity([]);
    await pressControl('Search the board');

    await enterText('Search posts', 'pe');
    await enterText('Search posts', 'pegs ');
    await advanceTime(500);

    expect(await screen.findByText('Nothing found for “pegs”')).toBeOnTheScreen();
    expect(listRequests('get', '/posts').filter(({ params }) => params.query)).toHaveLength(1);
  });

  test("lists a campsite's posts after its tag is pressed", async () => {
    const campsite = createTestCampsite({ name: 'Cloud Ridge' });
    mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
    mockServer
      .onGet(`/campsites/${campsite.id}/posts`)
      .reply(200, createPage([createTestPost({ title: 'Deck sizes', campsite })]));
    await openCommunity([createTestPost({ campsite })]);

    await pressControl('Cloud Ridge', 'link');

    expect(await screen.findByText('Deck sizes')).toBeOnTheScreen();
  });
});

describe('likes', () => {
  function mockLikes(post) {
    const url = `/posts/${post.id}/like`;
    mockServer.onPut(url).reply(200, { isLiked: true, likeCount: post.likeCount + 1 });
    mockServer.onDelete(url).reply(200, { isLiked: false, likeCount: post.likeCount });
  }

  /** Makes the server confirm a like after one second. */
  function mockSlowLike(post) {
    const reply = [200, { isLiked: true, likeCount: post.likeCount + 1 }];
    mockServer
      .onPut(`/posts/${post.id}/like`)
      .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, reply)));
  }

  test('shows a like before the server responds', async () => {
    const post = createTestPost({ likeCount: 4 });
    mockSlowLike(post);
    await openCommunity([post], createTestMember());

    await pressControl('Like, 4 likes');

    expect(screen.getByRole('button', { name: 'Like, 5 likes' })).toBeSelected();
  });

  test('reverts a failed like and says why', async () => {
    const post = createTestPost({ likeCount: 4 });
    mockServer.onPut(`/posts/${post.id}/like`).networkError();
    await openCommunity([post], createTestMember());

    await pressControl('Like, 4 likes');

    expect(await screen.findByText(/We can’t reach Pitchlight/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Like, 4 likes' })).not.toBeSelected();
  });

  test('sends an unlike only after the pending like has settled', async () => {
    const post = createTestPost({ likeCount: 4 });
    mockLikes(post);
    mockSlowLike(post);
    await openCommunity([post], createTestMember());

    await pressControl('Like, 4 likes');
    await pressControl('Like, 5 likes');
    expect(mockServer.history.delete).toHaveLength(0);
    await advanceTime(1000);

    expect(mockServer.history.delete).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Like, 4 likes' })).not.toBeSelected();
  });

  test('shows a like from My posts on the board', async () => {
    const post = createTestPost({ likeCount: 4 });
    mockLikes(post);
    mockServer.onGet('/me/posts').reply(200, createPage([post]));
    await openCommunity([post], createTestMember());
    await receiveUrl('pitchlight://my/posts');
    await screen.findByRole('heading', { name: 'My posts' });

    await pressControl('Like, 4 likes');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Like, 5 likes' })).toBeSelected();
    expect(listRequests('get', '/posts')).toHaveLength(1);
  });

  test("applies a guest's like after sign-in", async () => {
    const post = createTestPost({ likeCount: 4 });
    mockLikes(post);
    await openCommunity([post]);
    await pressControl('Like, 4 likes');

    await completeSignIn(createTestMember());

    expect(await screen.findByRole('button', { name: 'Like, 5 likes' })).toBeSelected();
  });
});

describe('recipes', () => {
  async function openRecipes(recipes) {
    await openCommunity(recipes);
    await pressControl('Recipes', 'tab');
  }

  test('shows the cooking time and servings in the grid', async () => {
    await openRecipes([createTestRecipe({ cookMinutes: 90, servings: 4 })]);

    expect(await screen.findByText('1 h 30 min')).toBeOnTheScreen();
    expect(screen.getByText('Serves 4')).toBeOnTheScreen();
  });

  test('requests at most 19 minutes for "Under 20 minutes"', async () => {
    await openRecipes([]);

    await pressControl('Under 20 minutes');

    expect(getLastFeedParams()).toMatchObject({ kind: 'recipe', maxCookMinutes: 19 });
  });

  test('keeps a checked ingredient after a restart', async () => {
    const recipe = createTestRecipe({ ingredients: ['Kimchi', 'Tofu'] });
    await openRecipes([recipe]);
    await pressControl(/Kimchi stew/);
    await pressControl('Tofu', 'checkbox');

    await restartApp({ path: `posts/${recipe.id}` });

    expect(await screen.findByRole('checkbox', { name: 'Tofu' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Kimchi' })).not.toBeChecked();
  });

  test('unchecks every ingredient', async () => {
    await openRecipes([createTestRecipe()]);
    await pressControl(/Kimchi stew/);
    for (const checkbox of await screen.findAllByRole('checkbox')) fireEvent.press(checkbox);

    await pressControl('Uncheck all');

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  test('opens a stored recipe after an offline restart', async () => {
    await openRecipes([createTestRecipe({ body: 'Simmer for 15 minutes.' })]);
    await pressControl(/Kimchi stew/);
    mockServer.reset();
    mockServer.onAny().networkError();
    await setOnline(false);
    await restartApp({ path: 'community' });

    await pressControl('Recipes', 'tab');
    await pressControl(/Kimchi stew/);

    expect(await screen.findByText('Simmer for 15 minutes.')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Last updated 10:00.')).toBeOnTheScreen();
  });
});
