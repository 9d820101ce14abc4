// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from './resources';

const FALLBACK_LANGUAGE = 'en';

/** Returns the first of the device's languages that the app has. */
export function getSupportedLanguage(deviceLocales) {
  const languages = deviceLocales.map((locale) => locale.languageCode);
  return languages.find((language) => language in resources) ?? FALLBACK_LANGUAGE;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: getSupportedLanguage(getLocales()),
  fallbackLng: FALLBACK_LANGUAGE,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
