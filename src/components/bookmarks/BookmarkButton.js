import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSignIn } from '../../context/SignInContext';
import { useBookmarkActions } from '../../hooks/useBookmarkActions';
import { useMember } from '../../hooks/useMember';
import { bookmarksApi } from '../../services/bookmarksApi';
import { selectBookmark } from '../../store/bookmarksSlice';
import { colors } from '../../styles/tokens';
import IconButton from '../common/IconButton';

/** `variant` is a variant of IconButton. */
export default function BookmarkButton({ campsite, variant }) {
  const { t } = useTranslation();
  const member = useMember();
  const { runAsMember } = useSignIn();
  const { addBookmark, removeBookmark } = useBookmarkActions();
  const bookmark = useSelector((state) => selectBookmark(state, campsite.id));
  // Keeps bookmarksSlice current without rendering the button for each request.
  bookmarksApi.endpoints.listBookmarks.useQuerySubscription(undefined, { skip: !member });
  const inactiveColor = variant === 'plain' ? colors.secondaryText : colors.text;

  function handleAdd() {
    runAsMember('bookmark', () => addBookmark({ campsite, createdAt: new Date().toISOString() }));
  }

  return (
    <IconButton
      variant={variant}
      icon={bookmark ? 'bookmark' : 'bookmark-outline'}
      color={bookmark ? colors.accentBright : inactiveColor}
      label={t(bookmark ? 'bookmarks.remove' : 'bookmarks.add')}
      accessibilityHint={campsite.name}
      aria-selected={Boolean(bookmark)}
      onPress={bookmark ? () => removeBookmark(bookmark) : handleAdd}
    />
  );
}
