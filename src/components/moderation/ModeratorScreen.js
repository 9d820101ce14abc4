import { useTranslation } from 'react-i18next';
import { useIsModerator } from '../../hooks/useModerator';
import EmptyState from '../common/EmptyState';
import MembersOnly from '../common/MembersOnly';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

/** A stack screen that renders `children` and `headerControl` only for a moderator. */
export default function ModeratorScreen({ title, subtitle, headerControl, edges, children }) {
  const { t } = useTranslation();
  const isModerator = useIsModerator();

  return (
    <Screen edges={edges}>
      <ScreenHeader title={title} subtitle={subtitle}>
        {isModerator && headerControl}
      </ScreenHeader>
      {isModerator ? (
        children
      ) : (
        <MembersOnly reason="account">
          <EmptyState
            scene="mountain"
            icon="lock-closed-outline"
            title={t('moderation.restricted.title')}
            message={t('moderation.restricted.message')}
          />
        </MembersOnly>
      )}
    </Screen>
  );
}
