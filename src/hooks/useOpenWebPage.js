import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from '../context/SnackbarContext';

/** Returns `openExternalUrl(url)`, which hands the URL to another app. */
export function useOpenExternalUrl() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useCallback(
    (url) => Linking.openURL(url).catch(() => showSnackbar(t('common.linkFailed'))),
    [showSnackbar, t],
  );
}

/** Returns `openWebPage(url)`. Both platforms block `http:` in a web view, so it opens externally. */
export function useOpenWebPage() {
  const navigation = useNavigation();
  const openExternalUrl = useOpenExternalUrl();
  return useCallback(
    (url) =>
      /^https:/i.test(url) ? navigation.navigate('Browser', { url }) : openExternalUrl(url),
    [navigation, openExternalUrl],
  );
}
