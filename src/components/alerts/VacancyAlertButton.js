import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetVacancySupportQuery } from '../../services/alertsApi';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';

export default function VacancyAlertButton({ campsite, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData } = useGetVacancySupportQuery(campsite.id);
  const isUnsupported = currentData?.isSupported === false;

  return (
    <Button
      variant="secondary"
      icon={isUnsupported ? 'notifications-off-outline' : 'notifications-outline'}
      label={t('alerts.setup.title')}
      accessibilityHint={isUnsupported ? t('errors.vacancy_alerts_unsupported') : undefined}
      isDisabled={isUnsupported}
      onPress={() => navigation.navigate('VacancyAlertSetup', { campsiteId: campsite.id })}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line beside Reserve at 320 points.
  button: { paddingHorizontal: spacing.lg },
});
