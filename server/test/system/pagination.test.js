import { expect, test } from 'vitest';
import { createPage, decodeCursor } from '../../src/database/pagination.js';

test("encodes the last item's sort key as nextCursor", () => {
  const page = createPage([{ rank: 1 }, { rank: 2 }, { rank: 3 }], 2, (row) => [row.rank]);

  expect(decodeCursor(page.nextCursor, ['integer'])).toEqual([2]);
});

test('has no nextCursor on the last page', () => {
  const page = createPage([{ rank: 1 }, { rank: 2 }], 2, (row) => [row.rank]);

  expect(page.nextCursor).toBeNull();
});

test.each([
  ['id', 'not JSON'],
  ['id', 'null'],
  ['id', '["1; drop table"]'],
  ['integer', '[1, 2]'],
  ['timestamp', '["2027-02-30T00:00:00.000Z"]'],
])('rejects a cursor of type %s holding %s', (type, json) => {
  const cursor = Buffer.from(json).toString('base64url');

  expect(() => decodeCursor(cursor, [type])).toThrow('cursor must be');
});
