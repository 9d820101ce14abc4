import { millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetForecastQuery } from '../services/weatherApi';
import { selectCachedForecast } from '../store/forecastCacheSlice';
import { getRemainingForecast } from '../utils/weatherRules';
import { useCurrentTime } from './useCurrentTime';

const POLLING_INTERVAL_MS = 20 * 60_000;

/**
 * Returns `{ forecast, error, isFetching, refetch }`. `forecast` is the last response, also from an
 * earlier launch, without the hours that have passed. It is null when no hour remains.
 */
export function useForecast(campsiteId) {
  const { error, isFetching, refetch } = useGetForecastQuery(campsiteId, {
    refetchOnFocus: true,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const cachedForecast = useSelector((state) => selectCachedForecast(state, campsiteId));
  const currentHourMs = Math.floor(useCurrentTime() / millisecondsInHour) * millisecondsInHour;

  const forecast = useMemo(
    () => (cachedForecast ? getRemainingForecast(cachedForecast, currentHourMs) : null),
    [cachedForecast, currentHourMs],
  );
  return { forecast, error, isFetching, refetch };
}
