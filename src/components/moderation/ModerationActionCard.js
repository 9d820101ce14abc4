import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import { getAuthorName, joinLabels } from '../../utils/labels';
import { formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const ICONS_BY_KIND = {
  hide: { name: 'eye-off-outline', color: colors.danger },
  restore: { name: 'eye-outline', color: colors.success },
  dismiss: { name: 'flag-outline', color: colors.secondaryText },
  suspend: { name: 'person-remove-outline', color: colors.danger },
  unsuspend: { name: 'person-add-outline', color: colors.success },
  acceptCorrection: { name: 'checkmark', color: colors.success },
  rejectCorrection: { name: 'close', color: colors.secondaryText },
  createCampsite: { name: 'add', color: colors.accentBright },
  editCampsite: { name: 'create-outline', color: colors.accentBright },
};

export default function ModerationActionCard({ action }) {
  const { t } = useTranslation();
  const { kind, moderator, user, campsite, targetType, excerpt, changedFields, createdAt } = action;
  const icon = ICONS_BY_KIND[kind];
  const fieldLabels = changedFields.map((name) => t(`moderation.editor.fields.${name}`));
  const details = excerpt ? `“${excerpt}”` : joinLabels([campsite?.name, fieldLabels.join(', ')]);

  return (
    <Card accessible style={[layout.row, styles.card]}>
      <View style={[styles.iconFrame, { backgroundColor: applyOpacity(icon.color, 0.15) }]}>
        <Icon {...icon} />
      </View>
      <View style={styles.labels}>
        <AppText weight="semiBold">
          {t(`moderation.log.kinds.${kind}`, {
            nickname: getAuthorName(user),
            target: targetType && t(`moderation.log.targets.${targetType}`),
          })}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" numberOfLines={3}>
            {details}
          </AppText>
        )}
        <AppText variant="caption" color={colors.secondaryText}>
          {t('moderation.log.attribution', {
            nickname: getAuthorName(moderator),
            date: formatSeoulTime(createdAt, 'dayMonthYear'),
            time: formatSeoulTime(createdAt, 'time'),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', padding: spacing.md },
  iconFrame: { padding: 10, borderRadius: radii.thumbnail },
  labels: { flex: 1, gap: 3 },
});
