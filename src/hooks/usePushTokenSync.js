import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../context/AdaptersContext';
import { pushApi, useDeletePushTokenQuery, useRegisterPushTokenQuery } from '../services/pushApi';
import { selectIsPushTokenRegistered } from '../store/alertsSlice';
import { useMember } from './useMember';
import { usePushPermission } from './usePushPermission';

const RETRY_DELAY_MS = 15_000;
const SYNC_OPTIONS = { refetchOnMountOrArgChange: true, refetchOnFocus: true };

/** Keeps the session's push token on the server equal to the device's token and language. */
export function usePushTokenSync() {
  const { language } = useTranslation().i18n;
  const { pushNotifications } = useAdapters();
  const dispatch = useDispatch();
  const member = useMember();
  const isRegistered = useSelector(selectIsPushTokenRegistered);
  const { deviceToken, isPushOff } = usePushPermission();
  const hasToken = Boolean(deviceToken);

  const { isError, isFetching, refetch } = useRegisterPushTokenQuery(
    { ...deviceToken, locale: language },
    { ...SYNC_OPTIONS, skip: !member || !hasToken },
  );
  useDeletePushTokenQuery(undefined, { ...SYNC_OPTIONS, skip: !isRegistered || !isPushOff });

  useEffect(() => {
    if (!isError || isFetching) return undefined;
    const timeoutId = setTimeout(refetch, RETRY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isError, isFetching, refetch]);

  useEffect(() => {
    if (!hasToken) return undefined;
    // Requesting the token from this listener would call the listener again.
    const subscription = pushNotifications.addTokenListener((rotatedToken) => {
      const replaceToken = (device) => ({ ...device, deviceToken: rotatedToken });
      dispatch(pushApi.util.updateQueryData('getPushDevice', language, replaceToken));
    });
    return () => subscription.remove();
  }, [dispatch, hasToken, language, pushNotifications]);
}
