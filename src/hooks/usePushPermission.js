import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAdapters } from '../context/AdaptersContext';
import { pushApi, useGetPushDeviceQuery } from '../services/pushApi';
import { selectIsPushTokenRegistered } from '../store/alertsSlice';

const LOADING_DEVICE = { status: 'loading' };

/**
 * Returns `{ status, deviceToken, isPushOff, requestPermission }` without prompting. `status` is
 * 'loading', 'undetermined', 'denied', 'unavailable' (the device gives no token) or 'granted'.
 */
export function usePushPermission() {
  const { i18n } = useTranslation();
  const { pushNotifications } = useAdapters();
  const isTokenRegistered = useSelector(selectIsPushTokenRegistered);
  const { data = LOADING_DEVICE } = useGetPushDeviceQuery(i18n.language, { refetchOnFocus: true });
  // Unlike the query's refetch, this works after the calling screen has closed.
  const refreshPushDevice = pushApi.usePrefetch('getPushDevice', { force: true });

  // Reading the token can fail offline, which does not invalidate the registered one.
  const status = data.status === 'unavailable' && isTokenRegistered ? 'granted' : data.status;

  /** Shows the system prompt if the platform still allows it. */
  async function requestPermission() {
    if (status !== 'undetermined') return;
    await pushNotifications.requestPermission();
    refreshPushDevice(i18n.language);
  }

  return {
    status,
    deviceToken: data.deviceToken,
    isPushOff: status !== 'granted' && status !== 'loading',
    requestPermission,
  };
}
