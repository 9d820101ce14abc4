import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = 30_000) {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setCurrentTime(new Date());
    const intervalId = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
