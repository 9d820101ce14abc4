import { ApiError } from '../errors.js';
import { isStorableText } from '../utils/text.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const VALIDATORS_BY_TYPE = {
  id: (value) => typeof value === 'string' && UUID_PATTERN.test(value),
  integer: (value) => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
  number: Number.isFinite,
  text: (value) => typeof value === 'string' && isStorableText(value),
  timestamp: (value) => /^2\d{3}-/.test(value) && new Date(value).toJSON() === value,
};

/**
 * Returns the sort key in `cursor`, or undefined without a cursor.
 * @param {string | undefined} cursor
 * @param {(keyof typeof VALIDATORS_BY_TYPE)[]} types The type of each sort key value.
 */
export function decodeCursor(cursor, types) {
  if (cursor === undefined) return undefined;
  try {
    const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const isValid =
      sortKey.length === types.length &&
      sortKey.every((value, index) => VALIDATORS_BY_TYPE[types[index]](value));
    if (isValid) return sortKey;
  } catch {
    // Malformed JSON is reported below, like a sort key of the wrong types.
  }
  throw new ApiError('invalid_cursor', 'cursor must be the nextCursor of a page of this list');
}

/** Builds a page from `rows`, which were selected with `limit + 1` to detect a next page. */
export function createPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const sortKey = JSON.stringify(getSortKey(items.at(-1)));
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}
