import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { useSetBookmarkedMutation } from '../services/bookmarksApi';
import { playLightHaptic } from '../utils/haptics';
import { useErrorSnackbar } from './useErrorSnackbar';

/** Both actions take a Bookmark and apply at once. A failed request is reverted and reported. */
export function useBookmarkActions() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [setBookmarked] = useSetBookmarkedMutation();

  function requestChange(change) {
    playLightHaptic();
    setBookmarked(change).unwrap().catch(showError);
  }

  function addBookmark(bookmark) {
    requestChange({ bookmark, isBookmarked: true });
  }

  function removeBookmark(bookmark) {
    requestChange({ bookmark, isBookmarked: false });
    showSnackbar(t('bookmarks.removed'), {
      label: t('common.undo'),
      onPress: () => addBookmark(bookmark),
    });
  }

  return { addBookmark, removeBookmark };
}
