import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync } from 'expo-location';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../context/AdaptersContext';
import { selectIsForeground } from '../store/deviceSlice';

async function readPermissionStatuses(pushNotifications) {
  return {
    notifications: await pushNotifications.getPermissionStatus(),
    location: (await getForegroundPermissionsAsync()).status,
    photos: (await getMediaLibraryPermissionsAsync()).status,
  };
}

/**
 * Returns 'granted', 'denied' or 'undetermined' for each permission, or null until they are read.
 * It never prompts, and reads again when the app returns from the system settings.
 */
export function usePermissionStatuses() {
  const { pushNotifications } = useAdapters();
  const isForeground = useSelector(selectIsForeground);
  const [statuses, setStatuses] = useState(null);

  useEffect(() => {
    if (isForeground) readPermissionStatuses(pushNotifications).then(setStatuses);
  }, [isForeground, pushNotifications]);

  return statuses;
}
