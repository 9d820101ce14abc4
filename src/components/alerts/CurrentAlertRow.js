import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useMember } from '../../hooks/useMember';
import { usePushPermission } from '../../hooks/usePushPermission';
import { selectAlertsFetchedAt } from '../../store/alertsSlice';
import { colors, spacing } from '../../styles/tokens';
import { formatAlertSubject, formatLastCheck } from '../../utils/alertLabels';
import { isCheckOverdue } from '../../utils/alertRules';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import AlertNote from './AlertNote';
import AlertSummary from './AlertSummary';

export default function CurrentAlertRow({ alert, currentTime, onCancel }) {
  const { t } = useTranslation();
  const member = useMember();
  const { isPushOff } = usePushPermission();
  // Measured at the time of the fetch: a list that is old because the phone is offline says
  // nothing about the source.
  const fetchedAt = useSelector(selectAlertsFetchedAt);
  const isVacancy = alert.kind === 'vacancy';
  const subject = formatAlertSubject(alert, currentTime);

  return (
    <View>
      <AlertSummary alert={alert} currentTime={currentTime}>
        {isVacancy && (
          <AppText
            variant="caption"
            color={alert.freeCount > 0 ? colors.success : colors.secondaryText}
          >
            {formatLastCheck(alert, currentTime)}
          </AppText>
        )}
        {isVacancy && isCheckOverdue(alert, fetchedAt) && (
          <AlertNote
            icon="warning-outline"
            color={colors.danger}
            text={t('alerts.check.overdue')}
          />
        )}
        {(isPushOff || !member?.[`${alert.kind}AlertsOn`]) && (
          <AlertNote
            icon="notifications-off-outline"
            color={colors.info}
            text={t('alerts.push.off')}
          />
        )}
      </AlertSummary>
      <IconButton
        variant="plain"
        icon="close-circle-outline"
        color={colors.secondaryText}
        label={t('alerts.cancel.label', { name: alert.campsite.name, subject })}
        onPress={() => onCancel(alert)}
        style={styles.cancelButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cancelButton: { position: 'absolute', right: spacing.xs, bottom: 0 },
});
