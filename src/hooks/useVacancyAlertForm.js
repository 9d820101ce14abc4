import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../context/SignInContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useCreateVacancyAlertsMutation } from '../services/alertsApi';
import {
  countActiveAlerts,
  getCheckInRange,
  getMaxRepeatCount,
  getNextSaturday,
  listWeeklyCheckIns,
} from '../utils/alertRules';
import { playLightHaptic } from '../utils/haptics';
import { useCurrentAlerts } from './useCurrentAlerts';
import { useCurrentTime } from './useCurrentTime';
import { usePushPermission } from './usePushPermission';

/** The values of Vacancy Alert Setup, kept within the date range and the alert limit, and its saving. */
export function useVacancyAlertForm(campsiteId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { runAsMember } = useSignIn();
  const { requestPermission } = usePushPermission();
  const { alerts } = useCurrentAlerts();
  const { minDate, maxDate } = getCheckInRange(useCurrentTime());
  const [createAlerts, { isLoading, error, reset }] = useCreateVacancyAlertsMutation();
  const [selection, setSelection] = useState({
    checkIn: getNextSaturday(minDate),
    nights: 1,
    zone: null,
    repeatCount: 0,
  });

  const { nights, zone } = selection;
  const checkIn = selection.checkIn < minDate ? minDate : selection.checkIn;
  const maxRepeatCount = getMaxRepeatCount(checkIn, maxDate, countActiveAlerts(alerts ?? []));
  const repeatCount = Math.min(selection.repeatCount, maxRepeatCount);

  function changeValues(changes) {
    if (error) reset();
    setSelection((current) => ({ ...current, ...changes }));
  }

  async function saveAlerts() {
    const checkIns = listWeeklyCheckIns(checkIn, repeatCount);
    const result = await createAlerts({ campsiteId, checkIns, nights, zone });
    if (result.error) return;
    playLightHaptic();
    showSnackbar(t('alerts.setup.saved', { count: checkIns.length }));
    if (navigation.isFocused()) navigation.goBack();
    await requestPermission();
  }

  return {
    values: { checkIn, nights, zone, repeatCount },
    limits: { minDate, maxDate, maxRepeatCount },
    changeValues,
    submitForm: () => runAsMember('alert', saveAlerts),
    isSubmitting: isLoading,
    error,
  };
}
