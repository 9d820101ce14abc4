import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function getCampsite(campsiteId) {
  const response = await requestAsGuest().get(`/campsites/${campsiteId}`);
  return response.body;
}

test('returns a campsite with its social links to a guest', async () => {
  const socialLinks = [{ kind: 'video', url: 'https://videos.example/1', title: 'Tour' }];
  const { id } = await createTestCampsite({ name: 'Fir Hollow', socialLinks });

  expect(await getCampsite(id)).toMatchObject({
    name: 'Fir Hollow',
    socialLinks,
    isImported: false,
  });
});

test('returns campsite_not_found for an unknown id', async () => {
  expect(await getCampsite(randomUUID())).toMatchObject({
    status: 404,
    code: 'campsite_not_found',
  });
});

test.each([
  ['강릉시', 'Gangneung'],
  ['단양군', 'Danyang'],
  ['밀양시', 'Miryang'],
  ['중구', 'Junggu'],
])('romanizes the district %s as %s', async (district, expectedName) => {
  const { id } = await createTestCampsite({ district });

  expect((await getCampsite(id)).romanizedDistrict).toBe(expectedName);
});

test.each([
  [null, true],
  ['2027-05-14', true],
  ['2027-05-13', false],
])('on 2027-05-14, reports a closure until %s as isClosed=%s', async (closedUntil, isClosed) => {
  const { id } = await createTestCampsite({ isClosed: true, closedUntil });

  expect(await getCampsite(id)).toMatchObject({ isClosed });
});

test('changes the catalogue version when a campsite is edited', async () => {
  const { campsiteService, database } = testServer;
  const { id } = await createTestCampsite();
  const previousVersion = await campsiteService.getCatalogueVersion();

  await campsiteService.editCampsite(database, id, { lat: 37.7 });

  expect(await campsiteService.getCatalogueVersion()).not.toBe(previousVersion);
});
