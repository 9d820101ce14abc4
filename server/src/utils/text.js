import { ApiError } from '../errors.js';

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** PostgreSQL rejects U+0000 in text, and unpaired surrogates in JSON. */
export function isStorableText(text) {
  return text.isWellFormed() && !text.includes('\0');
}

/**
 * Returns `text` trimmed and in NFC. Throws when it is blank or shorter than `minLength` code
 * points. The contract enforces the maximum length.
 */
export function normalizeRequiredText(fieldName, text, minLength = 1) {
  const normalizedText = text.normalize('NFC').trim();
  if (!VISIBLE_CHARACTER_PATTERN.test(normalizedText)) {
    throw new ApiError('invalid_request', `${fieldName} must not be blank`);
  }
  const length = [...normalizedText].length;
  if (length < minLength) {
    throw new ApiError(
      'invalid_request',
      `${fieldName} must have at least ${minLength} characters, received ${length}`,
    );
  }
  return normalizedText;
}

/** Removes the differences that a search ignores: Unicode form, case and white space. */
export function normalizeSearchText(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
