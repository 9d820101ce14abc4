import { string } from 'yup';
import { i18n } from '../locales/i18n';

/** Counts Unicode code points, as the API's length limits do. */
export function countCharacters(text) {
  return [...text].length;
}

/** Returns a yup schema for trimmed text, with localized messages. `minLength` 0 makes it optional. */
export function createTextSchema({ minLength = 1, maxLength }) {
  const minLengthKey =
    minLength === 1 ? 'common.validation.required' : 'common.validation.tooShort';
  return string()
    .ensure()
    .trim()
    .test({
      name: 'minLength',
      message: () => i18n.t(minLengthKey, { minLength }),
      test: (text) => countCharacters(text) >= minLength,
    })
    .test({
      name: 'maxLength',
      message: () => i18n.t('common.validation.tooLong', { maxLength }),
      test: (text) => countCharacters(text) <= maxLength,
    });
}
