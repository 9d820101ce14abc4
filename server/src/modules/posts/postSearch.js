// Korean attaches particles to nouns and spaces compounds freely, so Hangul is indexed as
// overlapping pairs of syllables. Other scripts are indexed by word.

const HANGUL_WORD_PATTERN = /\p{Script=Hangul}+/gu;
const HANGUL_PHRASE_PATTERN = /\p{Script=Hangul}[\p{Script=Hangul} ]*/gu;
/** The upper bound keeps a lexeme below PostgreSQL's limit of 2,046 bytes. */
const WORD_PATTERN = /[\p{L}\p{N}]{1,100}/gu;

function normalizeText(text) {
  return text.normalize('NFKC').toLowerCase();
}

function listNonHangulWords(text) {
  return text.replace(HANGUL_WORD_PATTERN, ' ').match(WORD_PATTERN) ?? [];
}

/** 김치찌개 becomes 김치, 치찌, 찌개, 개. Every syllable starts a token, so a prefix query finds it. */
function listBigrams(phrase) {
  const syllables = phrase.replaceAll(' ', '');
  return [...syllables].map((_syllable, index) => syllables.slice(index, index + 2));
}

/** Returns the lexemes of a board post's title and body, or a recipe's title and ingredients. */
export function createSearchLexemes({ title, body, ingredients }) {
  const text = normalizeText([title, ...(ingredients ?? [body])].join('\n'));
  const hangulPhrases = text.match(HANGUL_PHRASE_PATTERN) ?? [];
  return [...listNonHangulWords(text), ...hangulPhrases.flatMap(listBigrams)];
}

/** Returns a tsquery for all words of `query`. Without letters or digits, it matches nothing. */
export function createTsquery(query) {
  const text = normalizeText(query);
  const hangulWords = text.match(HANGUL_WORD_PATTERN) ?? [];
  const bigrams = hangulWords.flatMap((word) => listBigrams(word).slice(0, -1));
  const prefixes = [
    ...listNonHangulWords(text),
    ...hangulWords.filter((word) => word.length === 1),
  ];
  return [...bigrams, ...prefixes.map((prefix) => `${prefix}:*`)].join(' & ');
}
