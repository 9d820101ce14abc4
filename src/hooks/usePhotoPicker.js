import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/deviceSlice';

/** `pickAssets(maxCount)` prompts for the permission, and resolves to no asset without it. */
export function usePhotoPicker() {
  const isForeground = useSelector(selectIsForeground);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (!isForeground) return;
    getMediaLibraryPermissionsAsync().then(({ status }) =>
      setIsPermissionDenied(status === 'denied'),
    );
  }, [isForeground]);

  async function pickAssets(maxCount) {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    setIsPermissionDenied(!granted);
    if (!granted) return [];

    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Android's fallback picker ignores selectionLimit.
    return canceled ? [] : assets.slice(0, maxCount);
  }

  return { isPermissionDenied, pickAssets };
}
