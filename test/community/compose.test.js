import { screen } from '@testing-library/react-native';
import { createTestPost, mockFeeds, mockPost } from '../support/communityFixtures';
import { createTestCampsite, createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { createTestPhoto, mockPhotoUploads, setPhotoPermission } from '../support/fakePhotoLibrary';
import { createPage, createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

const member = createTestMember();

function replyWithPost({ data }) {
  const post = createTestPost({ ...JSON.parse(data), author: member });
  mockPost(post);
  return [201, post];
}

function listPostRequests() {
  return listRequests('post', '/posts');
}

function listIdempotencyKeys() {
  return listPostRequests().map(({ headers }) => headers['Idempotency-Key']);
}

async function enterPost() {
  await enterText('Title', 'Pegs for gravel');
  await enterText('Your post', 'Use forged steel.');
}

async function startPost() {
  await renderApp({ path: 'community', member });
  await pressControl('Write a post');
  await enterPost();
}

async function attachPhoto() {
  await pressControl('Add photos');
  await screen.findByRole('button', { name: 'Photo 1' });
}

beforeEach(() => {
  mockFeeds([]);
  mockServer.onPost('/posts').reply(replyWithPost);
});

test('acceptance check 11: with photo permission denied, text posting works and the attach button explains how to enable it', async () => {
  setPhotoPermission('denied');
  await startPost();

  await pressControl('Add photos');
  expect(screen.getByText(/allow photo access for Pitchlight in Settings/)).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(fakeAdapters.systemActions.openSettings).toHaveBeenCalled();

  await pressControl('Post');
  expect(await screen.findByRole('heading', { name: 'Pegs for gravel' })).toBeOnTheScreen();
});

describe('a board post', () => {
  test('is sent with its topic, photo and campsite', async () => {
    const campsite = createTestCampsite({ name: 'Cloud Ridge' });
    mockServer.onGet('/campsites').reply(200, { ...createPage([campsite]), totalCount: 1 });
    const uploadedPhotos = mockPhotoUploads();
    await startPost();

    await pressControl('Gear');
    await attachPhoto();
    await pressControl(/Tag a campsite/);
    await pressControl(/Cloud Ridge/);
    await pressControl('Post');

    expect(listPostRequests()[0].body).toEqual({
      kind: 'board',
      topic: 'gear',
      title: 'Pegs for gravel',
      body: 'Use forged steel.',
      photoIds: [uploadedPhotos[0].id],
      campsiteId: campsite.id,
    });
  });

  test.each([
    ['Title', 81, 'Use at most 80 characters.'],
    ['Your post', 5001, 'Use at most 5,000 characters.'],
    ['Your post', 0, 'This can’t be empty.'],
  ])('is not sent when %s has %i characters', async (label, length, expectedMessage) => {
    await startPost();

    await enterText(label, 'a'.repeat(length));
    await pressControl('Post');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listPostRequests()).toEqual([]);
  });

  test('is not sent without a photo whose upload failed', async () => {
    mockServer.onPost('/photos').networkError();
    await startPost();
    await pressControl('Add photos');
    await screen.findByRole('button', { name: 'Retry photo 1' });

    await pressControl('Post');

    expect(await screen.findByText(/Retry it or remove it first/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pegs for gravel');
    expect(listPostRequests()).toEqual([]);
  });

  test('keeps its photos when only the title is edited', async () => {
    const post = createTestPost({ author: member, photos: [createTestPhoto()] });
    mockPost(post);
    mockServer.onPut(`/posts/${post.id}`).reply(200, { ...post, title: 'Calm ridge' });
    await renderApp({ path: `posts/${post.id}`, member });
    await pressControl('More options');
    await pressControl('Edit');

    await enterText('Title', 'Calm ridge');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Calm ridge' })).toBeOnTheScreen();
    expect(listRequests('put', `/posts/${post.id}`)[0].body.photoIds).toEqual([post.photos[0].id]);
  });
});

describe('the draft', () => {
  test('survives leaving the screen', async () => {
    await startPost();

    await pressControl('Back');
    await pressControl('Write a post');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pegs for gravel');
  });

  test('survives a restart with its uploaded photo', async () => {
    const uploadedPhotos = mockPhotoUploads();
    await startPost();
    await attachPhoto();

    await restartApp({ path: 'community' });
    await pressControl('Write a post');
    await pressControl('Post');

    expect(listPostRequests()[0].body).toMatchObject({
      title: 'Pegs for gravel',
      photoIds: [uploadedPhotos[0].id],
    });
  });

  test('survives a 401', async () => {
    mockServer.onPost('/posts').reply(...createProblemReply(401, 'session_expired'));
    await startPost();
    await pressControl('Post');

    await completeSignIn(member);

    expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Use forged steel.');
  });

  test('is not shown to another member', async () => {
    mockServer.onPost('/posts').reply(...createProblemReply(401, 'session_expired'));
    await startPost();
    await pressControl('Post');

    await completeSignIn(createTestMember({ nickname: 'tidepool' }));

    expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('');
  });

  test('keeps its idempotency key for a retry after a restart', async () => {
    mockServer.onPost('/posts').timeout();
    await startPost();
    await pressControl('Post');

    await restartApp({ path: 'community' });
    await pressControl('Write a post');
    await pressControl('Post');

    const [firstKey, secondKey] = listIdempotencyKeys();
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test('keeps its idempotency key when the title is corrected before a retry', async () => {
    mockServer.onPost('/posts').timeout();
    await startPost();
    await pressControl('Post');

    await enterText('Title', 'Pegs for loose gravel');
    await pressControl('Post');

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([firstKey, firstKey]);
  });

  test('gets a new idempotency key when it is rewritten as another post', async () => {
    mockServer.onPost('/posts').timeout();
    await startPost();
    await pressControl('Post');

    await enterText('Title', 'First frost');
    await enterText('Your post', 'The tarp froze stiff.');
    await pressControl('Post');

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });

  test('opens when the board cannot be loaded', async () => {
    await startPost();
    mockServer.onGet('/posts').networkError();
    await restartApp({ path: 'community' });
    await screen.findByText('That didn’t load');

    await pressControl('Write a post');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pegs for gravel');
  });

  test('is cleared by publishing', async () => {
    await startPost();
    await pressControl('Post');

    await restartApp({ path: 'community' });
    await pressControl('Write a post');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('is discarded after a confirmation', async () => {
    await startPost();
    await restartApp({ path: 'community' });
    await pressControl('Write a post');

    await pressControl('Discard');
    await pressControl('Discard draft');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('a recipe', () => {
  beforeEach(async () => {
    await renderApp({ path: 'community', member });
    await pressControl('Recipes', 'tab');
    await pressControl('Share a recipe');
    await enterText('Title', 'Corn cheese');
    await enterText('Instructions', 'Mix and heat.');
    await enterText('Cooking minutes', '10');
  });

  test('is sent without its blank and removed ingredient rows', async () => {
    await enterText('Ingredient 1', 'Corn');
    await enterText('Ingredient 2', 'Tuna');
    await pressControl('Add ingredient');
    await enterText('Ingredient 4', ' Cheese ');
    await pressControl('Remove ingredient 2');
    await pressControl('Increase Servings');

    await pressControl('Post');

    expect(listPostRequests()[0].body).toEqual({
      kind: 'recipe',
      title: 'Corn cheese',
      body: 'Mix and heat.',
      ingredients: ['Corn', 'Cheese'],
      servings: 3,
      cookMinutes: 10,
      photoIds: [],
    });
  });

  test('requires an ingredient in any row', async () => {
    await pressControl('Post');
    expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();

    await enterText('Ingredient 2', 'Corn');

    expect(screen.queryByText('Add at least one ingredient.')).toBeNull();
  });

  test('keeps the removal of an ingredient in its draft', async () => {
    await enterText('Ingredient 1', 'Tuna');
    await enterText('Ingredient 2', 'Corn');
    await pressControl('Remove ingredient 1');

    await pressControl('Back');
    await pressControl('Share a recipe');

    expect(await screen.findByLabelText('Ingredient 1')).toHaveDisplayValue('Corn');
  });
});

test('a suspended member gets an explanation instead of the form', async () => {
  await renderApp({ path: 'community', member: { ...member, isSuspended: true } });

  await pressControl('Write a post');

  expect(screen.getByText(/You can’t post/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
