import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { formatStayDates } from '../../utils/alertLabels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FooterBar from '../common/FooterBar';
import Notice from '../common/Notice';
import Pill from '../common/Pill';

const COLORS_BY_STAY_STATUS = { free: colors.success, full: colors.danger };

function getStayStatus(freeCount, isChecking) {
  if (isChecking) return 'checking';
  if (freeCount === null) return 'unknown';
  return freeCount > 0 ? 'free' : 'full';
}

/** The stay, whether it is free right now, and the submit button. `form` is useVacancyAlertForm's. */
export default function VacancyAlertFooter({ form, freeCount, isChecking, reservationUrl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWebPage = useOpenWebPage();
  const stayStatus = getStayStatus(freeCount, isChecking);
  const alertCount = form.values.repeatCount + 1;
  const submitProps = { isLoading: form.isSubmitting, onPress: form.submitForm };

  return (
    <FooterBar>
      {form.error?.code === 'alert_limit_reached' ? (
        <Notice
          role="alert"
          icon="alert-circle"
          tint={colors.danger}
          message={t('errors.alert_limit_reached')}
          action={{
            label: t('alerts.setup.manage'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      ) : (
        <ErrorNotice error={form.error} />
      )}
      <View aria-live="polite" style={[layout.wrappingRow, styles.summary]}>
        <AppText weight="bold">{formatStayDates(form.values)}</AppText>
        <Pill
          label={t(`alerts.setup.stayStatuses.${stayStatus}`, { freeCount })}
          color={COLORS_BY_STAY_STATUS[stayStatus]}
        />
      </View>
      {stayStatus === 'free' && (
        <AppText variant="caption" color={colors.secondaryText}>
          {t('alerts.setup.alreadyFree')}
        </AppText>
      )}
      {stayStatus === 'free' && reservationUrl ? (
        <View style={layout.compactRow}>
          <Button
            variant="secondary"
            label={t('alerts.setup.save', { count: alertCount })}
            style={layout.fill}
            {...submitProps}
          />
          <Button
            label={t('campsite.reserve')}
            onPress={() => openWebPage(reservationUrl)}
            style={layout.fill}
          />
        </View>
      ) : (
        <Button
          label={
            alertCount > 1
              ? t('alerts.setup.save', { count: alertCount })
              : t('alerts.setup.submit')
          }
          {...submitProps}
        />
      )}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
});
