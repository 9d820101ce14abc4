import fc from 'fast-check';
import { map, sortBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { searchCampsiteRows } from '../../src/modules/campsites/campsiteSearch.js';
import { createSearchIndex } from '../../src/modules/campsites/searchIndex.js';

fc.configureGlobal({ seed: 20270514 });

const POSITION = { lat: 36, lng: 128 };

// Small value ranges make matches and equal distances frequent.
const characterArbitrary = fc.constantFrom('가', '평', 'a', 'b', '1');
const rowsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    sortName: fc.string({ unit: characterArbitrary, maxLength: 2 }),
    searchText: fc.string({ unit: characterArbitrary }),
    lat: fc.integer({ min: 34, max: 38 }),
    lng: fc.integer({ min: 127, max: 129 }),
  }),
  { selector: (row) => row.id, maxLength: 30, size: 'max' },
);

function listAllMatches(rows, parameters) {
  const searchIndex = createSearchIndex(rows);
  const matches = [];
  let cursor;
  do {
    const page = searchCampsiteRows(searchIndex, { ...parameters, cursor, limit: 3 });
    matches.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return matches;
}

test('a text search finds the rows that contain the text, by name', () => {
  const queryArbitrary = fc.string({ unit: characterArbitrary, maxLength: 3 });
  const property = fc.property(rowsArbitrary, queryArbitrary, (rows, query) => {
    const expectedRows = rows.filter((row) => row.searchText.includes(query));

    const matches = listAllMatches(rows, { query });

    expect(map(matches, 'row')).toEqual(sortBy(expectedRows, 'sortName', 'id'));
  });
  fc.assert(property);
});

test('the pages of a search by distance hold every row once, nearest first', () => {
  const property = fc.property(rowsArbitrary, (rows) => {
    const matchesByName = listAllMatches(rows, { ...POSITION, sort: 'name' });

    const matches = listAllMatches(rows, POSITION);

    expect(matches).toEqual(sortBy(matchesByName, 'distanceKm', 'row.id'));
  });
  fc.assert(property);
});
