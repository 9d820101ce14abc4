const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a stable non-negative integer for `text`. */
export function hashText(text) {
  return [...text].reduce(
    (hash, character) => ((hash + character.codePointAt(0)) * MULTIPLIER) % MODULUS,
    1,
  );
}

/** Returns `getRandom(min, max)`, a Lehmer generator whose sequence depends only on `seedText`. */
export function createSeededRandom(seedText) {
  // The suffix spreads seeds that differ only in their last character.
  let state = hashText(`${seedText}:seed`);
  return function getRandom(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
