import { romanize } from 'es-hangul';
import { LRUCache } from 'lru-cache';

// The position before a syllable that starts with the sound y or i.
const PART_BOUNDARY_PATTERN = /(?=[야-얳여-옣요-욯유-윻이-잏])/;
const VOICED_CONSONANTS = { k: 'g', l: 'r', p: 'b' };

// Romanizing is the slowest step of an import, and addresses repeat their words.
const romanizationCache = new LRUCache({ max: 10_000, memoMethod: (part) => romanize(part) });

/** A final consonant is voiced before the vowel that starts `nextPart`: mil + yang is miryang. */
function joinParts(text, nextPart) {
  return text.replace(/[klp]$/, (consonant) => VOICED_CONSONANTS[consonant]) + nextPart;
}

/** es-hangul inserts the n of compound words at a part boundary, and would spell 단양 Dannyang. */
function romanizeWord(word) {
  return word
    .split(PART_BOUNDARY_PATTERN)
    .map((part) => romanizationCache.memo(part))
    .reduce(joinParts);
}

/** Romanizes the Hangul in `text` and keeps its other characters. */
export function romanizeText(text) {
  return text.normalize('NFC').replace(/[가-힣]+/g, romanizeWord);
}
