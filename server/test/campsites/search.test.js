import { describe, expect, test } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import {
  requestAsGuest,
  setUpTestServer,
  startTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

const SEOUL = { lat: 37.566, lng: 126.978 };

function searchCampsites(parameters) {
  return requestAsGuest().get('/campsites').query(parameters);
}

async function searchNames(parameters) {
  const response = await searchCampsites(parameters).expect(200);
  return response.body.items.map((campsite) => campsite.name);
}

describe('text', () => {
  test.each([
    ['an extra space', '자라 섬'],
    ['a missing space', '자라섬camp'],
    ['another case', 'CAMP'],
    ['decomposed Hangul', '자라섬'.normalize('NFD')],
    ['initial consonants', 'ㅈㄹㅅ'],
    ['initial consonants joined by the keyboard', 'ㅈㄽ'],
    ['syllables mixed with initial consonants', '자ㄹㅅ'],
    ['the romanized name', 'jaraseom'],
    ['the romanized district', 'Gapyeong-gun'],
    ['the area as the app shows it', 'Gapyeong, Gyeonggi'],
    ['words of the address and the name', '가평 자라섬'],
  ])('finds a campsite by %s', async (_description, query) => {
    await createTestCampsite({ name: '구름 언덕' });
    await createTestCampsite({
      name: '자라섬 Camp',
      region: 'gyeonggi',
      district: '가평군',
      address: '경기도 가평군 가평읍 1',
    });

    expect(await searchNames({ query })).toEqual(['자라섬 Camp']);
  });

  test.each(['충북', '충청북도', 'chungbuk', 'Chungcheongbuk-do'])(
    'finds a campsite by the region name %s',
    async (query) => {
      await createTestCampsite({ name: 'A', region: 'chungbuk', address: '단양군 1' });
      await createTestCampsite({ name: 'B', region: 'chungnam', address: '태안군 1' });

      expect(await searchNames({ query })).toEqual(['A']);
    },
  );

  test.each(['%', '_', '\\', '&'])('treats %s as text', async (query) => {
    await createTestCampsite({ name: `A${query}B` });
    await createTestCampsite({ name: 'ACB' });

    expect(await searchNames({ query })).toEqual([`A${query}B`]);
  });

  test('does not match 별 in the province name 강원특별자치도', async () => {
    await createTestCampsite({ name: '별빛', address: '강원특별자치도 강릉시' });
    await createTestCampsite({ name: '달빛', address: '강원특별자치도 강릉시' });

    expect(await searchNames({ query: '별' })).toEqual(['별빛']);
  });

  test.each(['', '  '])('returns every campsite for the query %j', async (query) => {
    await createTestCampsite({ name: 'A' });

    expect(await searchNames({ query })).toEqual(['A']);
  });

  test('finds a name that another server has edited since the last search', async () => {
    const { id } = await createTestCampsite({ name: '솔바람' });
    const otherServer = await startTestServer();
    await searchCampsites({});

    await otherServer.campsiteService.editCampsite(testServer.database, id, { name: '달빛' });

    expect(await searchNames({ query: 'ㄷㅂ' })).toEqual(['달빛']);
  });
});

describe('filters', () => {
  test('requires every amenity', async () => {
    await createTestCampsite({ name: 'A', amenities: ['power', 'pets', 'wifi'] });
    await createTestCampsite({ name: 'B', amenities: ['power'] });

    expect(await searchNames({ amenities: ['power', 'pets'] })).toEqual(['A']);
  });

  test.each([
    ['locationTypes', ['lake', 'beach', 'city']],
    ['floorTypes', ['deck', 'grass', 'sand']],
  ])('accepts any of the %s', async (group, [firstValue, secondValue, otherValue]) => {
    await createTestCampsite({ name: 'A', [group]: [firstValue] });
    await createTestCampsite({ name: 'B', [group]: [secondValue] });
    await createTestCampsite({ name: 'C', [group]: [otherValue] });

    expect(await searchNames({ [group]: [firstValue, secondValue] })).toEqual(['A', 'B']);
  });

  test('requires a match in every group', async () => {
    const fields = { region: 'jeju', floorTypes: ['deck'], amenities: ['power'] };
    await createTestCampsite({ ...fields, name: 'A' });
    await createTestCampsite({ ...fields, name: 'B', region: 'busan' });
    await createTestCampsite({ ...fields, name: 'C', floorTypes: [] });
    await createTestCampsite({ ...fields, name: 'D', amenities: [] });

    expect(await searchNames(fields)).toEqual(['A']);
  });

  test.each([
    [true, 'Outdoor'],
    [false, 'Managed'],
  ])('filters by isOutdoor=%s', async (isOutdoor, expectedName) => {
    await createTestCampsite({ name: 'Outdoor', isOutdoor: true });
    await createTestCampsite({ name: 'Managed', isOutdoor: false });

    expect(await searchNames({ isOutdoor })).toEqual([expectedName]);
  });
});

describe('order and paging', () => {
  test('orders by name, ignoring case and a company prefix', async () => {
    for (const name of ['(주)하늘', '가람', 'birch', 'Cedar']) await createTestCampsite({ name });

    expect(await searchNames({})).toEqual(['birch', 'Cedar', '가람', '(주)하늘']);
  });

  test.each([
    [undefined, ['Suwon', 'Busan']],
    ['name', ['Busan', 'Suwon']],
  ])('orders by sort=%s with a position', async (sort, expectedNames) => {
    await createTestCampsite({ name: 'Busan', lat: 35.18, lng: 129.075 });
    await createTestCampsite({ name: 'Suwon', lat: 37.26, lng: 127.03 });

    expect(await searchNames({ ...SEOUL, sort })).toEqual(expectedNames);
  });

  test('gives the 325 km from Seoul to Busan within 1%', async () => {
    await createTestCampsite({ lat: 35.18, lng: 129.075 });

    const response = await searchCampsites(SEOUL);

    expect(Math.abs(response.body.items[0].distanceKm - 325)).toBeLessThan(3.25);
  });

  test.each(['name', 'nearest'])('pages through equal sort values with sort=%s', async (sort) => {
    const campsites = await Promise.all([1, 2, 3].map(() => createTestCampsite()));
    const parameters = { ...SEOUL, sort, limit: 2 };

    const { body: firstPage } = await searchCampsites(parameters);
    const { body: lastPage } = await searchCampsites({
      ...parameters,
      cursor: firstPage.nextCursor,
    });

    const pagedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(pagedIds).toEqual(campsites.map(({ id }) => id).sort());
    expect(lastPage).toMatchObject({ nextCursor: null, totalCount: 3 });
  });

  test.each([
    [{ lat: 37.5 }, 'invalid_request'],
    [{ sort: 'nearest' }, 'invalid_request'],
    [{ amenities: 'sauna' }, 'invalid_request'],
    [{ cursor: 'abc' }, 'invalid_cursor'],
  ])('rejects %j', async (parameters, expectedCode) => {
    const response = await searchCampsites(parameters);

    expect(response.body).toMatchObject({ status: 400, code: expectedCode });
  });
});
