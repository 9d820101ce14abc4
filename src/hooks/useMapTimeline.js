import { useIsFocused } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { useGetMapForecastQuery } from '../services/weatherMapApi';
import { selectIsForeground } from '../store/deviceSlice';

const FOCUSED_POLL_INTERVAL_MS = 60_000;
const UNFOCUSED_POLL_INTERVAL_MS = 10 * 60_000;
const PLAYBACK_INTERVAL_MS = 1000;
/** Each new hour reloads the whole tile layer. */
const SLIDER_DEBOUNCE_MS = 150;

/**
 * Holds the map's forecast and its selected hour. `epochHour` follows the slider, and
 * `debouncedEpochHour` is the one to load. Without weather, they and `forecast` are undefined.
 */
export function useMapTimeline() {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const { data, error, isFetching, refetch } = useGetMapForecastQuery(undefined, {
    pollingInterval: isFocused ? FOCUSED_POLL_INTERVAL_MS : UNFOCUSED_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });
  // A network error keeps the last forecast; this code means that the server has none.
  const forecast = error?.code === 'weather_unavailable' ? undefined : data;
  const lastEpochHour = forecast && forecast.firstEpochHour + forecast.hourCount - 1;
  const clampHour = (hour) => forecast && clamp(hour, forecast.firstEpochHour, lastEpochHour);

  const [requestedHour, setRequestedHour] = useState(0);
  const [debouncedHour] = useDebounce(requestedHour, SLIDER_DEBOUNCE_MS);
  const epochHour = clampHour(requestedHour);

  const [isPlaying, setIsPlaying] = useState(false);
  const canAdvance = isFocused && isForeground && epochHour < lastEpochHour;
  if (isPlaying && !canAdvance) setIsPlaying(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timeoutId = setTimeout(() => setRequestedHour(epochHour + 1), PLAYBACK_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, epochHour]);

  return {
    forecast,
    error,
    isFetching,
    refetch,
    epochHour,
    debouncedEpochHour: clampHour(debouncedHour),
    isPlaying,
    selectHour(hour) {
      setIsPlaying(false);
      setRequestedHour(hour);
    },
    startPlayback() {
      if (epochHour === lastEpochHour) setRequestedHour(forecast.firstEpochHour);
      setIsPlaying(true);
    },
    stopPlayback: () => setIsPlaying(false),
  };
}
