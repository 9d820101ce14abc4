import { minBy, sortBy } from 'lodash-es';

const LIST_ATTRIBUTE_NAMES = ['locationTypes', 'floorTypes', 'amenities'];

function isHangulSyllable(character) {
  return character >= '가' && character <= '힣';
}

/** A token is a Hangul syllable, or any other character with its successor. */
function listTextTokens(text) {
  const tokens = [];
  for (let index = 0; index < text.length; index += 1) {
    if (isHangulSyllable(text[index])) tokens.push(text[index]);
    else if (index + 1 < text.length) tokens.push(text.slice(index, index + 2));
  }
  return tokens;
}

/** An inverted index that narrows a search to the rows that can match. */
export function createSearchIndex(unsortedRows) {
  // JavaScript's order, which the cursors use, can differ from the database's collation.
  const rows = sortBy(unsortedRows, 'sortName', 'id');
  const rowsByToken = new Map();
  for (const row of rows) {
    const attributes = [row.region, ...LIST_ATTRIBUTE_NAMES.flatMap((name) => row[name])];
    for (const token of [...attributes, ...listTextTokens(row.searchText)]) {
      const tokenRows = rowsByToken.get(token);
      if (!tokenRows) rowsByToken.set(token, [row]);
      else if (tokenRows.at(-1) !== row) tokenRows.push(row);
    }
  }

  return {
    /** Returns, in name order, a superset of the rows that have all `attributes` and `terms`. */
    listCandidateRows({ attributes, terms }) {
      const tokens = [...attributes, ...terms.flatMap(listTextTokens)];
      const rowLists = tokens.map((token) => rowsByToken.get(token) ?? []);
      return minBy(rowLists, 'length') ?? rows;
    },
  };
}
