import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../context/SignInContext';
import EmptyState from '../common/EmptyState';

export default function BookmarksEmptyState({ isGuest = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAsMember } = useSignIn();

  return (
    <EmptyState
      title={t('bookmarks.empty.title')}
      message={t('bookmarks.empty.message')}
      action={{ label: t('bookmarks.empty.action'), onPress: () => navigation.navigate('Search') }}
      secondaryAction={
        isGuest && { label: t('common.signIn'), onPress: () => runAsMember('bookmark') }
      }
    />
  );
}
