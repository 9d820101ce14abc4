import { disassemble } from 'es-hangul';
import { compact, uniq } from 'lodash-es';
import { normalizeSearchText } from '../../utils/text.js';
import { NAMES_BY_REGION } from './regions.js';
import { romanizeText } from './romanization.js';

const WORD_SEPARATOR_PATTERN = /[\s,·–]+/;
// Hyphens are optional in romanized names. Without the administrative ranks, 강원도 equals
// 강원특별자치도, and a search for 별 does not match every address in that province.
const IGNORED_TEXT_PATTERN = /-|(통합특별|특별자치|특별|광역)(?=[시도])/g;
// Some keyboards join two initial consonants, so ㅈㄹㅅ arrives as ㅈㄽ.
const CONSONANT_CLUSTER_PATTERN = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;
// NFKC converts a standalone consonant, and NFD a syllable, to these conjoining jamo.
const INITIAL_JAMO_PATTERN = /[\u1100-\u1112]/;
const NON_INITIAL_JAMO_PATTERN = /[\u1161-\u11ff]/g;
const COMPANY_PREFIX_PATTERN = /^(\([주유사재]\)|주식회사|농업회사법인|\p{P})+/u;

function normalizeTerm(text) {
  return normalizeSearchText(text).replace(IGNORED_TEXT_PATTERN, '');
}

function getInitialConsonants(text) {
  return text.normalize('NFD').replace(NON_INITIAL_JAMO_PATTERN, '');
}

/** Returns the columns that a search reads: `searchText` has one line for each spelling. */
export function createSearchColumns({ name, address, region, district = '' }) {
  const spellings = [
    ...[name, address, district].flatMap((text) => [text, romanizeText(text)]),
    getInitialConsonants(name),
    ...NAMES_BY_REGION[region],
    region,
  ].map(normalizeTerm);

  return {
    searchText: spellings.reduce((lines, spelling) =>
      lines.includes(spelling) ? lines : `${lines}\n${spelling}`,
    ),
    sortName: normalizeSearchText(name).replace(COMPANY_PREFIX_PATTERN, ''),
  };
}

/** A word such as 캠ㅍ must match by its initial consonants and by its complete syllables. */
function listWordTerms(word) {
  if (!INITIAL_JAMO_PATTERN.test(word)) return [word];
  return [getInitialConsonants(word), ...word.split(INITIAL_JAMO_PATTERN)];
}

/** Returns the substrings that a campsite's `searchText` must all contain to match `query`. */
export function parseSearchTerms(query) {
  const words = query
    .replace(CONSONANT_CLUSTER_PATTERN, (cluster) => disassemble(cluster))
    .split(WORD_SEPARATOR_PATTERN)
    .map(normalizeTerm);
  return uniq(compact(words.flatMap(listWordTerms)));
}
