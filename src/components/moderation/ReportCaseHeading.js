import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import { formatElapsedTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Pill from '../common/Pill';

/** The author, the last event of the case, and the facts that bear on the decision. */
export default function ReportCaseHeading({ reportCase }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { author, content, moderator, reportCount, status, statusChangedAt } = reportCase;
  const isOpen = status === 'open';

  return (
    <>
      <View style={layout.row}>
        <Avatar author={author} size={40} />
        <View style={layout.fill}>
          <AppText variant="subtitle">{getAuthorName(author)}</AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {t(`moderation.reports.events.${status}`, {
              nickname: getAuthorName(moderator),
              time: formatElapsedTime(statusChangedAt, currentTime),
            })}
          </AppText>
        </View>
      </View>
      <View style={layout.wrappingRow}>
        <Pill
          icon="flag"
          color={colors.danger}
          label={t('moderation.reports.reportCount', { count: reportCount })}
        />
        {isOpen && content?.isHidden && (
          <Pill
            icon="eye-off"
            color={colors.accentBright}
            label={t('moderation.reports.autoHidden')}
          />
        )}
        {isOpen && author?.hiddenContentCount > 0 && (
          <Pill
            label={t('moderation.reports.hiddenEarlier', { itemCount: author.hiddenContentCount })}
          />
        )}
        {author?.isSuspended && (
          <Pill color={colors.info} label={t('moderation.reports.authorSuspended')} />
        )}
      </View>
    </>
  );
}
