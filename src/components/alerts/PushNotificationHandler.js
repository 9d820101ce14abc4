import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../context/AdaptersContext';
import { usePushTokenSync } from '../../hooks/usePushTokenSync';
import { baseApi } from '../../services/baseApi';

/** Registers the push token and reacts to pushes. It mounts once navigation is ready. */
export default function PushNotificationHandler() {
  const { pushNotifications } = useAdapters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  usePushTokenSync();

  useEffect(() => {
    const refreshAlerts = () => dispatch(baseApi.util.invalidateTags(['Alert']));
    const subscriptions = [
      pushNotifications.addReceivedListener(refreshAlerts),
      pushNotifications.addTapListener(({ campsiteId }) => {
        if (campsiteId) navigation.navigate('CampsiteDetail', { campsiteId });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [dispatch, navigation, pushNotifications]);

  return null;
}
