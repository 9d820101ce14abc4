import { i18n } from '../locales/i18n';

/** Returns the localized text for a request error's `code`. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.internal_error']);
}
