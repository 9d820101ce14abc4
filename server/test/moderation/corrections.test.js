import { randomUUID } from 'node:crypto';
import { map, times } from 'lodash-es';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { listActions } from '../support/moderationFactories.js';
import { createTestPhoto } from '../support/photoFactories.js';
import { requestAs, requestAsGuest, setUpTestServer } from '../support/testServer.js';
import { createTestMember, createTestModerator } from '../support/userFactories.js';

setUpTestServer();

let campsite;
let member;
let moderator;

beforeEach(async () => {
  campsite = await createTestCampsite({ amenities: ['power'] });
  member = await createTestMember();
  moderator = await createTestModerator();
});

function postCorrection(fields) {
  return requestAs(member)
    .post('/corrections')
    .send({ campsiteId: campsite.id, field: 'amenities', text: 'It has showers.', ...fields });
}

function postReview(correction, review) {
  return requestAs(moderator).post(`/moderation/corrections/${correction.id}/review`).send(review);
}

async function listItems(user, path) {
  const response = await requestAs(user).get(path).expect(200);
  return response.body.items;
}

async function getCampsite() {
  const response = await requestAsGuest().get(`/campsites/${campsite.id}`);
  return response.body;
}

describe('submission', () => {
  test('reaches the queue with its photos and the current value', async () => {
    const photo = await createTestPhoto(member);

    await postCorrection({ text: 'It has showers.', photoIds: [photo.id] });

    expect(await listItems(moderator, '/moderation/corrections')).toMatchObject([
      {
        text: 'It has showers.',
        photos: [photo],
        author: { id: member.id },
        campsite: { amenities: ['power'] },
      },
    ]);
  });

  test('is stored once when the request is repeated', async () => {
    const photo = await createTestPhoto(member);
    const fields = { clientCorrectionId: randomUUID(), photoIds: [photo.id] };

    await Promise.all(times(2, () => postCorrection(fields).expect(201)));

    expect(await listItems(member, '/me/corrections')).toHaveLength(1);
  });

  test('is not listed for another member', async () => {
    await postCorrection();

    expect(await listItems(await createTestMember(), '/me/corrections')).toEqual([]);
  });

  test.each([
    ['blank text', { text: ' \n' }],
    ['1,001 characters', { text: '가'.repeat(1001) }],
    ['an unknown field', { field: 'price' }],
    ['4 photos', { photoIds: times(4, () => randomUUID()) }],
  ])('returns invalid_request for %s', async (_description, fields) => {
    const response = await postCorrection(fields);

    expect(response.body.code).toBe('invalid_request');
  });

  test('returns 404 for an unknown campsite', async () => {
    const response = await postCorrection({ campsiteId: randomUUID() });

    expect(response.status).toBe(404);
  });

  test("is not stored with another user's photo", async () => {
    const photo = await createTestPhoto(moderator);

    const response = await postCorrection({ photoIds: [photo.id] });

    expect(response.body.code).toBe('photo_not_available');
    expect(await listItems(member, '/me/corrections')).toEqual([]);
  });
});

describe('paging', () => {
  async function listSecondPageTexts(user, path) {
    for (const text of ['first', 'second', 'third']) await postCorrection({ text });
    const { body } = await requestAs(user).get(path).query({ limit: 2 });
    return map(await listItems(user, `${path}?cursor=${body.nextCursor}`), 'text');
  }

  test('ends the queue with the newest correction', async () => {
    expect(await listSecondPageTexts(moderator, '/moderation/corrections')).toEqual(['third']);
  });

  test("ends the member's list with the oldest correction", async () => {
    expect(await listSecondPageTexts(member, '/me/corrections')).toEqual(['first']);
  });
});

describe('review', () => {
  test("applies the moderator's value to the campsite", async () => {
    const { body: correction } = await postCorrection();

    await postReview(correction, { status: 'accepted', changes: { amenities: ['shower'] } });

    expect(await getCampsite()).toMatchObject({ amenities: ['shower'] });
  });

  test("puts the outcome in the member's inbox", async () => {
    const { body: correction } = await postCorrection();

    await postReview(correction, { status: 'accepted' });

    expect(await listItems(member, '/inbox')).toMatchObject([
      { kind: 'correction', details: { field: 'amenities', status: 'accepted' } },
    ]);
  });

  test('shows the member a rejection with its note', async () => {
    const { body: correction } = await postCorrection();

    await postReview(correction, { status: 'rejected', reviewNote: 'They open in July.' });

    expect(await listItems(member, '/me/corrections')).toMatchObject([
      { status: 'rejected', reviewNote: 'They open in July.' },
    ]);
  });

  test('removes the correction from the queue', async () => {
    const { body: correction } = await postCorrection();

    await postReview(correction, { status: 'rejected' });

    expect(await listItems(moderator, '/moderation/corrections')).toEqual([]);
  });

  test('is recorded with its moderator and the changed fields', async () => {
    const { body: correction } = await postCorrection();

    await postReview(correction, { status: 'accepted', changes: { amenities: [] } });

    expect(await listActions(moderator)).toMatchObject([
      { kind: 'acceptCorrection', moderator: { id: moderator.id }, changedFields: ['amenities'] },
    ]);
  });

  test('leaves the correction pending when the changes are invalid', async () => {
    const { body: correction } = await postCorrection();

    await postReview(correction, { status: 'accepted', changes: { reservationUrl: 'tel:1' } });

    const response = await requestAs(moderator).get(`/moderation/corrections/${correction.id}`);
    expect(response.body.status).toBe('pending');
  });

  test('returns 400 for a rejection with changes', async () => {
    const { body: correction } = await postCorrection();

    const response = await postReview(correction, { status: 'rejected', changes: { name: 'A' } });

    expect(response.status).toBe(400);
  });

  test('accepts one of two concurrent reviews', async () => {
    const { body: correction } = await postCorrection();

    const responses = await Promise.all(
      ['accepted', 'rejected'].map((status) => postReview(correction, { status })),
    );

    expect(map(responses, 'status').sort()).toEqual([204, 409]);
  });

  test('gives the campsite its own copy of a suggested photo', async () => {
    const photo = await createTestPhoto(member);
    const { body: correction } = await postCorrection({ field: 'photos', photoIds: [photo.id] });

    await postReview(correction, { status: 'accepted', changes: { photos: [photo.url] } });

    const [copyUrl] = (await getCampsite()).photos;
    expect(copyUrl).not.toBe(photo.url);
    expect((await requestAsGuest().get(copyUrl)).status).toBe(200);
  });
});
