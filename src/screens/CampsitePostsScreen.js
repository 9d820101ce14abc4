import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ComposeButton, { COMPOSE_BUTTON_INSET } from '../components/community/ComposeButton';
import PostList from '../components/community/PostList';
import { layout } from '../styles/layout';

export default function CampsitePostsScreen({ route }) {
  const { t } = useTranslation();
  const { campsiteId, campsiteName } = route.params;

  return (
    <Screen>
      <ScreenHeader title={t('community.campsite.title')} subtitle={campsiteName} />
      <View style={layout.fill}>
        <PostList
          parameters={{ campsiteId }}
          bottomPadding={COMPOSE_BUTTON_INSET}
          emptyState={
            <EmptyState
              title={t('community.empty.board.title')}
              message={t('community.campsite.emptyMessage')}
            />
          }
        />
        <ComposeButton kind="board" campsiteId={campsiteId} campsiteName={campsiteName} />
      </View>
    </Screen>
  );
}
