import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useIsModerator, useModeratorQueryOptions } from '../../hooks/useModerator';
import { useGetQueueCountsQuery } from '../../services/moderationApi';
import { colors } from '../../styles/tokens';
import Icon from '../common/Icon';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Pill from '../common/Pill';
import SectionHeader from '../common/SectionHeader';

const MENU_ITEMS = [
  { routeName: 'ReportQueue', icon: 'flag-outline', countName: 'openCaseCount' },
  { routeName: 'CorrectionQueue', icon: 'file-tray-outline', countName: 'pendingCorrectionCount' },
  { routeName: 'CampsiteCatalogue', icon: 'bonfire-outline' },
  { routeName: 'SuspendedUsers', icon: 'person-remove-outline' },
  { routeName: 'ModerationLog', icon: 'time-outline' },
];

/** The moderator's section of My. */
export default function ModerationMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  // The tab stays mounted. Subscribing only while it is focused refetches on each visit.
  const { data: queueCounts } = useGetQueueCountsQuery(
    useIsFocused() ? undefined : skipToken,
    useModeratorQueryOptions(),
  );
  if (!isModerator) return null;

  return (
    <>
      <SectionHeader title={t('moderation.title')} />
      <ListCard>
        {MENU_ITEMS.map(({ routeName, icon, countName }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`moderation.screens.${routeName}`)}
            trailing={
              <>
                {queueCounts?.[countName] > 0 && (
                  <Pill label={String(queueCounts[countName])} color={colors.accentBright} />
                )}
                <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
              </>
            }
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
    </>
  );
}
