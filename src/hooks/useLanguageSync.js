import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { getSupportedLanguage, i18n } from '../locales/i18n';
import { selectLanguagePreference } from '../store/preferencesSlice';

/** Applies the language preference, or the device's language when there is none. */
export function useLanguageSync() {
  const preference = useSelector(selectLanguagePreference);
  const deviceLocales = useLocales();
  const language = preference === 'device' ? getSupportedLanguage(deviceLocales) : preference;

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
}
