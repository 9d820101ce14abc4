import { View } from 'react-native';
import { useForecast } from '../../hooks/useForecast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { layout } from '../../styles/layout';
import StaleForecastNotice from './StaleForecastNotice';
import WeatherUnavailableNotice from './WeatherUnavailableNotice';

/** Renders `renderForecast(forecast)`, or the loading or unavailable state. Stale data gets its time. */
export default function ForecastLoader({ campsiteId, skeleton, renderForecast }) {
  const isOnline = useIsOnline();
  const { forecast, error, isFetching, refetch } = useForecast(campsiteId);
  if (!forecast) {
    return isFetching && isOnline ? skeleton : <WeatherUnavailableNotice onRetry={refetch} />;
  }

  const isStale = forecast.isStale || Boolean(error) || !isOnline;
  return (
    <View style={layout.stack}>
      {isStale && (
        <StaleForecastNotice
          fetchedAt={forecast.fetchedAt}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
      {renderForecast(forecast)}
    </View>
  );
}
