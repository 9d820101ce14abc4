import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** While `isActive`, calls `onBlur` when another screen replaces or covers this one. */
export function useScreenBlur(isActive, onBlur) {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onBlur);

  useEffect(
    () => (isActive ? navigation.addListener('blur', () => handleBlur()) : undefined),
    [isActive, navigation],
  );
}
