import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import MembersOnly from '../components/common/MembersOnly';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import PostList from '../components/community/PostList';
import { useOpenCompose } from '../hooks/useOpenCompose';

export default function MyPostsScreen() {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();

  function createWriteAction(kind) {
    return { label: t(`community.writeAction.${kind}`), onPress: () => openCompose({ kind }) };
  }

  return (
    <Screen>
      <ScreenHeader title={t('community.own.title')} />
      <MembersOnly reason="post">
        <PostList
          parameters={{ isOwn: true }}
          emptyState={
            <EmptyState
              scene="forest"
              icon="create-outline"
              title={t('community.own.emptyTitle')}
              message={t('community.own.emptyMessage')}
              action={createWriteAction('board')}
              secondaryAction={createWriteAction('recipe')}
            />
          }
        />
      </MembersOnly>
    </Screen>
  );
}
