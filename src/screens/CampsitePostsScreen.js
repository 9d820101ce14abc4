import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import PostList from '../components/community/PostList';
import { useOpenCompose } from '../hooks/useOpenCompose';

export default function CampsitePostsScreen({ route }) {
  const { t } = useTranslation();
  const { campsiteId, campsiteName } = route.params;
  const openCompose = useOpenCompose();
  const composeParams = { kind: 'board', campsiteId, campsiteName };

  return (
    <Screen>
      <ScreenHeader title={t('community.campsite.title')} subtitle={campsiteName} />
      <PostList
        parameters={{ campsiteId }}
        composeParams={composeParams}
        emptyState={
          <EmptyState
            title={t('community.empty.board.title')}
            message={t('community.campsite.emptyMessage')}
            action={{
              label: t('community.writeAction.board'),
              onPress: () => openCompose(composeParams),
            }}
          />
        }
      />
    </Screen>
  );
}
