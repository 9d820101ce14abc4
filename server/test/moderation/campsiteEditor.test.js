import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { listActions } from '../support/moderationFactories.js';
import { createTestPhoto } from '../support/photoFactories.js';
import { requestAs, requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember, createTestModerator } from '../support/userFactories.js';

setUpTestServer();

const REQUIRED_FIELDS = {
  name: 'Dune Flats',
  region: 'chungnam',
  address: '충청남도 태안군 원북면',
  lat: 36.84,
  lng: 126.19,
};

let moderator;

beforeEach(async () => {
  moderator = await createTestModerator();
});

function postCampsite(body) {
  return requestAs(moderator).post('/moderation/campsites').send(body);
}

function patchCampsite(campsite, changes) {
  return requestAs(moderator).patch(`/moderation/campsites/${campsite.id}`).send(changes);
}

async function searchCampsites(parameters) {
  const response = await requestAsGuest().get('/campsites').query(parameters);
  return response.body.items;
}

test('creates an outdoor campsite on sand that the search finds', async () => {
  await postCampsite({ fields: { ...REQUIRED_FIELDS, isOutdoor: true, floorTypes: ['sand'] } });

  const campsites = await searchCampsites({ query: 'dune', isOutdoor: true, floorTypes: 'sand' });

  expect(campsites).toMatchObject([{ name: 'Dune Flats' }]);
});

test('updates the same campsite when a creation is repeated', async () => {
  const id = randomUUID();
  await postCampsite({ id, fields: REQUIRED_FIELDS });

  await postCampsite({ id, fields: { ...REQUIRED_FIELDS, name: 'Dune Flats North' } });

  expect(await searchCampsites()).toMatchObject([{ id, name: 'Dune Flats North' }]);
});

test('returns 400 for a new campsite without a position', async () => {
  const response = await postCampsite({ fields: { ...REQUIRED_FIELDS, lat: undefined } });

  expect(response.status).toBe(400);
});

test('stores an opening time given in Seoul time', async () => {
  const response = await patchCampsite(await createTestCampsite(), {
    reservationOpensAt: '2027-06-01T10:00:00+09:00',
  });

  expect(response.body.reservationOpensAt).toBe('2027-06-01T01:00:00.000Z');
});

test('clears a field that is null or blank', async () => {
  const campsite = await createTestCampsite({ phone: '033-000-0000' });

  const response = await patchCampsite(campsite, { reservationUrl: null, phone: ' ' });

  expect(response.body).toMatchObject({ reservationUrl: null, phone: null });
});

test('stores social links', async () => {
  const socialLinks = [
    { kind: 'video', url: 'https://video.example/watch?v=a_b-', title: '안개 낀 아침' },
  ];

  const response = await patchCampsite(await createTestCampsite(), { socialLinks });

  expect(response.body.socialLinks).toEqual(socialLinks);
});

test.each(['https://booking.example/list?', 'https://booking.example/camp(no.ab)'])(
  'stores the reservationUrl %s',
  async (reservationUrl) => {
    const response = await patchCampsite(await createTestCampsite(), { reservationUrl });

    expect(response.body.reservationUrl).toBe(reservationUrl);
  },
);

test.each([
  { reservationUrl: 'javascript:alert(1)' },
  { reservationUrl: 'call us or see https://booking.example' },
  { reservationUrl: 'https://booking.example/ or call us' },
  { reservationUrl: '' },
  { photos: ['file:///photo.jpg'] },
  { photos: ['/health'] },
  { socialLinks: [{ kind: 'review', url: 'ftp://blog.example/1', title: 'Review' }] },
])('returns url_invalid for %j', async (changes) => {
  const response = await patchCampsite(await createTestCampsite(), changes);

  expect(response.body.code).toBe('url_invalid');
});

test.each([
  {},
  { name: ' ' },
  { lat: 128.7 },
  { sourceId: '1' },
  { closedUntil: '0000-01-01' },
  { reservationOpensAt: '2027-06-30T23:59:60Z' },
])('returns invalid_request for %j', async (changes) => {
  const response = await patchCampsite(await createTestCampsite(), changes);

  expect(response.body.code).toBe('invalid_request');
});

test('returns 404 for an unknown campsite', async () => {
  const response = await patchCampsite({ id: randomUUID() }, { name: 'Dune Flats' });

  expect(response.status).toBe(404);
});

test("keeps a campsite's photo when unused uploads expire", async () => {
  const photo = await createTestPhoto(moderator);
  await postCampsite({ fields: { ...REQUIRED_FIELDS, photos: [photo.url] } });
  testServer.clock.setCurrentTime('2027-06-14T10:00:00+09:00');

  await testServer.photoService.deleteUnusedPhotos();

  expect((await requestAsGuest().get(photo.url)).status).toBe(200);
});

test('deletes the file of a removed photo', async () => {
  const campsite = await createTestCampsite();
  const photo = await createTestPhoto(moderator);
  await patchCampsite(campsite, { photos: [photo.url] });

  await patchCampsite(campsite, { photos: ['https://images.example/1.jpg'] });

  expect((await requestAsGuest().get(photo.url)).status).toBe(404);
});

test("changes nothing when a photo is another user's upload", async () => {
  const campsite = await createTestCampsite({ name: 'Cloud Ridge' });
  const photo = await createTestPhoto(await createTestMember());

  const response = await patchCampsite(campsite, { name: 'Renamed', photos: [photo.url] });

  expect(response.body.code).toBe('photo_not_available');
  expect(await searchCampsites()).toMatchObject([{ name: 'Cloud Ridge', photos: [] }]);
});

test('keeps an edited field through an import that updates the others', async () => {
  const record = {
    contentId: '1',
    facltNm: '솔밭 야영장',
    doNm: '강원도',
    addr1: '강원도 강릉시',
    mapY: '37.62',
    mapX: '128.74',
  };
  await testServer.campsiteService.importCampsites([record]);
  const [campsite] = await searchCampsites();
  await patchCampsite(campsite, { name: '솔밭 오토캠핑장' });

  await testServer.campsiteService.importCampsites([{ ...record, mapY: '37.7' }]);

  expect(await searchCampsites()).toMatchObject([{ name: '솔밭 오토캠핑장', lat: 37.7 }]);
});

test('records an edit with the names of its fields', async () => {
  const campsite = await createTestCampsite();

  await patchCampsite(campsite, { isOutdoor: true });

  expect(await listActions(moderator)).toMatchObject([
    { kind: 'editCampsite', campsite: { id: campsite.id }, changedFields: ['isOutdoor'] },
  ]);
});
