import { screen } from '@testing-library/react-native';
import { createTestCampsite } from '../support/factories';
import { createTestPhoto } from '../support/fakePhotoLibrary';
import { createPage, listRequests, mockServer } from '../support/mockServer';
import { createTestCorrection, createTestModerator } from '../support/moderationFactories';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const CORRECTION_URL = '/moderation/corrections/correction-1';
const REVIEW_URL = `${CORRECTION_URL}/review`;

async function openReview(fields) {
  const correction = createTestCorrection({ id: 'correction-1', ...fields });
  mockServer.onGet('/moderation/corrections').reply(200, createPage([correction]));
  mockServer.onGet(CORRECTION_URL).reply(200, correction);
  mockServer.onPost(REVIEW_URL).reply(204);
  await renderApp({ path: 'moderation/corrections', member: createTestModerator() });
  await pressControl('Review');
}

function listReviews() {
  return listRequests('post', REVIEW_URL).map((request) => request.body);
}

test('applies the edited value and no other field', async () => {
  await openReview({ field: 'amenities', campsite: createTestCampsite({ amenities: ['power'] }) });

  await pressControl('Shower');
  await pressControl('Apply');

  expect(listReviews()).toEqual([
    { status: 'accepted', changes: { amenities: ['power', 'shower'] }, reviewNote: '' },
  ]);
});

test('takes the booking link from the suggestion', async () => {
  await openReview({ field: 'reservationUrl', text: 'It moved to https://new.example/book today' });

  await pressControl('Use suggestion');
  await pressControl('Apply');

  expect(listReviews()[0].changes).toEqual({ reservationUrl: 'https://new.example/book' });
});

test('starts a new social link with the suggested URL', async () => {
  await openReview({ field: 'socialLinks', text: 'See https://videos.example/tour' });

  await pressControl('Add a link');

  expect(screen.getByLabelText('Web address')).toHaveDisplayValue('https://videos.example/tour');
});

test("adds suggested photos after the campsite's own", async () => {
  const photo = createTestPhoto();
  const campsite = createTestCampsite({ photos: ['https://images.example/1.jpg'] });
  await openReview({ field: 'photos', photos: [photo], campsite });

  await pressControl('Apply');

  expect(listReviews()[0].changes).toEqual({ photos: ['https://images.example/1.jpg', photo.url] });
});

test('edits a field that the correction does not name', async () => {
  await openReview({ field: 'other' });

  await pressControl('Edit another detail');
  await pressControl('Phone number');
  await enterText('Phone number', '033-123-4567');
  await pressControl('Apply');

  expect(listReviews()[0].changes).toEqual({ phone: '033-123-4567' });
});

test('asks before it applies a correction without a change', async () => {
  await openReview();

  await pressControl('Apply');

  expect(await screen.findByText('Apply without a change?')).toBeOnTheScreen();
  expect(listReviews()).toEqual([]);
});

test('rejects with the note and without the edited value', async () => {
  await openReview({ field: 'amenities' });
  await pressControl('Shower');
  await enterText('Note to the camper (optional)', 'They open in July.');

  await pressControl('Reject');
  await pressControl('Reject correction');

  expect(listReviews()).toEqual([{ status: 'rejected', reviewNote: 'They open in July.' }]);
});

test('keeps the edited value when the request fails', async () => {
  await openReview({ field: 'name' });
  mockServer.onPost(REVIEW_URL).networkError();
  await enterText('Name', 'Cloud Ridge North');

  await pressControl('Apply');

  expect(await screen.findByText(/We can’t reach Pitchlight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cloud Ridge North');
});

test('cannot apply a correction that another moderator has reviewed', async () => {
  await openReview({ status: 'rejected' });

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
});
