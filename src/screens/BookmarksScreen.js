import { useTranslation } from 'react-i18next';
import BookmarkList from '../components/bookmarks/BookmarkList';
import BookmarksEmptyState from '../components/bookmarks/BookmarksEmptyState';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import { useMember } from '../hooks/useMember';

export default function BookmarksScreen() {
  const { t } = useTranslation();
  const member = useMember();

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.Bookmarks')} />
      {member ? <BookmarkList /> : <BookmarksEmptyState isGuest />}
    </Screen>
  );
}
