import { screen } from '@testing-library/react-native';
import { createTestCampsite, createTestMember } from '../support/factories';
import { mockPhotoUploads, setPhotoPermission, setPickedPhotos } from '../support/fakePhotoLibrary';
import { createPage, listRequests, mockServer } from '../support/mockServer';
import { createTestCorrection } from '../support/moderationFactories';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

const campsite = createTestCampsite({ amenities: ['power', 'toilet'] });
const FORM_PATH = `campsites/${campsite.id}/correction`;

beforeEach(() => {
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
  mockServer.onPost('/corrections').reply(201, createTestCorrection());
});

async function fillForm(text = 'It has showers now.') {
  await renderApp({ path: `${FORM_PATH}?field=amenities`, member: createTestMember() });
  await enterText('Your suggestion', text);
}

function listSentCorrections() {
  return listRequests('post', '/corrections').map((request) => request.body);
}

test('shows the current value of the chosen field', async () => {
  await renderApp({ path: FORM_PATH, member: createTestMember() });

  await pressControl('What needs fixing: Choose a detail');
  await pressControl('Amenities');

  expect(screen.getByText('Power · Toilet')).toBeOnTheScreen();
});

test('sends the field and the trimmed text', async () => {
  await fillForm(' It has showers now. ');

  await pressControl('Send suggestion');

  expect(listSentCorrections()).toMatchObject([
    { campsiteId: campsite.id, field: 'amenities', text: 'It has showers now.' },
  ]);
});

test('sends at most 3 of the picked photos', async () => {
  const uploadedPhotos = mockPhotoUploads();
  setPickedPhotos([{}, {}, {}, {}]);
  await fillForm();

  await pressControl('Add photos');
  await screen.findByRole('button', { name: 'Photo 3' });
  await pressControl('Send suggestion');

  expect(uploadedPhotos).toHaveLength(3);
  expect(listSentCorrections()[0].photoIds).toEqual(uploadedPhotos.map((photo) => photo.id));
});

test('confirms a text correction when photo access is denied', async () => {
  setPhotoPermission('denied');
  await fillForm();

  await pressControl('Send suggestion');

  expect(await screen.findByText('Suggestion sent')).toBeOnTheScreen();
});

test('asks for a field when the link names an unknown one', async () => {
  await renderApp({ path: `${FORM_PATH}?field=price`, member: createTestMember() });

  await pressControl('Send suggestion');

  expect(screen.getByText('Choose the detail that needs fixing.')).toBeOnTheScreen();
});

test('does not send text of 1,001 characters', async () => {
  await fillForm('가'.repeat(1001));

  await pressControl('Send suggestion');

  expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(listSentCorrections()).toEqual([]);
});

test('restores the draft after a restart', async () => {
  await fillForm('It has showers now.');

  await restartApp({ path: FORM_PATH });

  expect(await screen.findByDisplayValue('It has showers now.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What needs fixing: Amenities')).toBeOnTheScreen();
});

test('drops the draft once it is sent', async () => {
  await fillForm();
  await pressControl('Send suggestion');

  await restartApp({ path: FORM_PATH });

  expect(await screen.findByLabelText('Your suggestion')).toHaveDisplayValue('');
});

test('repeats the client id when a failed request is retried after a restart', async () => {
  mockServer.onPost('/corrections').networkError();
  await fillForm();
  await pressControl('Send suggestion');

  await restartApp({ path: FORM_PATH });
  await pressControl('Send suggestion');

  const [first, second] = listSentCorrections();
  expect(second.clientCorrectionId).toBe(first.clientCorrectionId);
});

test('uses a new client id when the text changes after a failed request', async () => {
  mockServer.onPost('/corrections').networkError();
  await fillForm();
  await pressControl('Send suggestion');

  await enterText('Your suggestion', 'It has Wi-Fi too.');
  await pressControl('Send suggestion');

  const [first, second] = listSentCorrections();
  expect(second.clientCorrectionId).not.toBe(first.clientCorrectionId);
});

test('opens the form on the chosen field after a guest signs in', async () => {
  await renderApp({ path: `campsites/${campsite.id}` });
  await pressControl(/correction/i, 'tab');
  await pressControl('Floor type');

  await completeSignIn(createTestMember());

  expect(await screen.findByLabelText('What needs fixing: Floor type')).toBeOnTheScreen();
});

test("My corrections shows a rejection with the moderator's note", async () => {
  const correction = createTestCorrection({ status: 'rejected', reviewNote: 'They open in July.' });
  mockServer.onGet('/me/corrections').reply(200, createPage([correction]));

  await renderApp({ path: 'my/corrections', member: createTestMember() });

  expect(await screen.findByText('Not applied')).toBeOnTheScreen();
  expect(screen.getByText('They open in July.')).toBeOnTheScreen();
});
