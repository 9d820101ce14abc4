import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { mockFeeds } from '../support/communityFixtures';
import { createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { setAppState } from '../support/fakeDevice';
import {
  fakePhotoLibrary,
  JPEG_CONTENT,
  mockPhotoUploads,
  setPhotoPermission,
  setPickedPhotos,
} from '../support/fakePhotoLibrary';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

let uploadedPhotos;

beforeEach(async () => {
  uploadedPhotos = mockPhotoUploads();
  mockFeeds([]);
  await renderApp({ path: 'community', member: createTestMember() });
  await pressControl('Write a post');
});

function addPhotos(photos) {
  setPickedPhotos(photos);
  return pressControl('Add photos');
}

function stallUploads() {
  mockServer.onPost('/photos').reply(() => new Promise(() => {}));
}

async function reopenDraft() {
  await restartApp({ path: 'community' });
  await pressControl('Write a post');
}

/** Submits the form and returns the `photoIds` of the request. */
async function submitPhotoIds() {
  await enterText('Title', 'First frost');
  await enterText('Your post', 'The tarp froze stiff.');
  await pressControl('Post');
  return listRequests('post', '/posts')[0].body.photoIds;
}

describe('encoding', () => {
  test('resizes a wide photo to 1,600 px as JPEG', async () => {
    await addPhotos([{ width: 4032 }]);

    expect(fakePhotoLibrary.savedImages).toEqual([{ width: 1600, format: 'jpeg' }]);
  });

  test('re-encodes a small HEIC photo without enlarging it', async () => {
    await addPhotos([{ width: 800, content: Buffer.from('\0\0\0\x18ftypheic') }]);

    expect(fakePhotoLibrary.savedImages).toEqual([{ format: 'jpeg' }]);
  });

  test.each([
    ['a text file', { width: -1, height: -1 }, 'This file isn’t a JPEG or PNG photo.'],
    ['a truncated JPEG', { content: JPEG_CONTENT.subarray(0, -2) }, /This photo is damaged/],
    ['an 11 MB file', { fileSize: 11 * 1024 * 1024 }, 'This photo is larger than 10 MB.'],
    ['64 million pixels', { width: 8000, height: 8000 }, /resolution is too high/],
  ])('explains %s and uploads only the valid photo', async (_description, fields, message) => {
    await addPhotos([fields, {}]);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(uploadedPhotos).toHaveLength(1);
  });
});

describe('uploading', () => {
  test("shows each photo's progress", async () => {
    stallUploads();
    await addPhotos([{}, {}]);

    const [request] = listRequests('post', '/photos');
    act(() => request.onUploadProgress({ loaded: JPEG_CONTENT.length / 2 }));

    expect(screen.getByLabelText('Photo 1, uploading, 50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 2, uploading, 0%')).toBeOnTheScreen();
  });

  test.each(['Retry photo 1', 'Upload again'])('%s retries a failed upload', async (buttonName) => {
    mockServer.onPost('/photos').networkError();
    await addPhotos([{}]);
    uploadedPhotos = mockPhotoUploads();

    await pressControl(buttonName);

    expect(await submitPhotoIds()).toEqual([uploadedPhotos[0].id]);
  });

  test('a photo that the server refuses does not block the form', async () => {
    mockServer.onPost('/photos').reply(...createProblemReply(400, 'photo_corrupt'));

    await addPhotos([{}]);

    expect(await submitPhotoIds()).toEqual([]);
  });

  test('cancels the upload of a removed photo', async () => {
    stallUploads();
    await addPhotos([{}]);

    await pressControl('Remove photo 1');

    expect(listRequests('post', '/photos')[0].signal.aborted).toBe(true);
  });

  test('takes 5 photos when the picker returns more', async () => {
    await addPhotos(Array(7).fill({}));

    expect(await screen.findByRole('button', { name: 'Photo 5' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /photo 6|Add photos/i })).toBeNull();
  });
});

describe('two uploaded photos', () => {
  beforeEach(async () => {
    await addPhotos([{}, {}]);
    await screen.findByRole('button', { name: 'Photo 2' });
  });

  async function openViewerAtSecondPhoto() {
    await pressControl('Photo 2');
    await pressControl('View full screen');
  }

  test('can be reordered by dragging', async () => {
    fireEvent(screen.getByLabelText('Photo 1'), 'reorder', { from: 0, to: 1 });

    expect(await submitPhotoIds()).toEqual([uploadedPhotos[1].id, uploadedPhotos[0].id]);
  });

  test('can be reordered without dragging', async () => {
    await pressControl('Photo 2');
    await pressControl('Move earlier');

    expect(await submitPhotoIds()).toEqual([uploadedPhotos[1].id, uploadedPhotos[0].id]);
  });

  test('can be removed one at a time', async () => {
    await pressControl('Remove photo 1');

    expect(await submitPhotoIds()).toEqual([uploadedPhotos[1].id]);
  });

  test('can be paged in the viewer without swiping', async () => {
    await openViewerAtSecondPhoto();

    await pressControl('Previous photo');

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  test('offer Retry in the viewer when one fails to load', async () => {
    await openViewerAtSecondPhoto();

    fireEvent(screen.getByLabelText('Photo 2'), 'error', { nativeEvent: {} });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('a restored draft', () => {
  test('keeps an uploaded photo without uploading it again', async () => {
    await addPhotos([{}]);

    await reopenDraft();

    expect(await submitPhotoIds()).toEqual([uploadedPhotos[0].id]);
  });

  test('resumes an interrupted upload', async () => {
    stallUploads();
    await addPhotos([{}]);
    uploadedPhotos = mockPhotoUploads();

    await reopenDraft();

    expect(await submitPhotoIds()).toEqual([uploadedPhotos[0].id]);
  });

  test('uploads a photo again after the server has deleted it', async () => {
    await addPhotos([{}]);
    await advanceTime(500);
    jest.setSystemTime(new Date('2027-05-22T10:00:00+09:00'));

    await reopenDraft();

    expect(await submitPhotoIds()).toEqual([uploadedPhotos[1].id]);
  });

  test('explains a picked file that the system has deleted', async () => {
    stallUploads();
    await addPhotos([{}]);
    fakePhotoLibrary.filesByUri.clear();

    await reopenDraft();

    expect(screen.getByText(/Remove it and add it again/)).toBeOnTheScreen();
  });
});

describe('the photo permission', () => {
  test('is not requested when the form opens', () => {
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('when denied, leads to the settings instead of the picker', async () => {
    setPhotoPermission('undetermined', 'denied');

    await pressControl('Add photos');
    await pressControl('Open settings');

    expect(fakeAdapters.systemActions.openSettings).toHaveBeenCalled();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('when granted in the settings, removes the explanation', async () => {
    setPhotoPermission('denied');
    await pressControl('Add photos');

    await setAppState('background');
    setPhotoPermission('granted');
    await setAppState('active');

    expect(screen.queryByText('Photo access is off')).toBeNull();
  });
});
