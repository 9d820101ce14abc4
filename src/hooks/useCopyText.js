import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';

export function useCopyText() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return async function copyText(text) {
    await setStringAsync(text);
    showSnackbar(t('common.copied'));
  };
}
