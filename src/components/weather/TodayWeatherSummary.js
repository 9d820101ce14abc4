import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { joinLabels } from '../../utils/labels';
import { formatTemperature, formatWindDirection, formatWindSpeed } from '../../utils/weatherLabels';
import { listTodayHours } from '../../utils/weatherRules';
import ForecastLoader from './ForecastLoader';
import ForecastSkeleton from './ForecastSkeleton';
import GustBars from './GustBars';
import StrongWindNotice from './StrongWindNotice';
import { getGustTextColor } from './weatherColors';
import WeatherTile from './WeatherTile';
import WindArrow from './WindArrow';

/** The current wind, gust and temperature, with the gusts and the warning for the rest of today. */
export default function TodayWeatherSummary({ campsiteId }) {
  const { t } = useTranslation();

  function renderForecast({ hourlyForecasts }) {
    const todayHours = listTodayHours(hourlyForecasts);
    const { windSpeed, windDirection, windGust, tempC } = todayHours[0];
    return (
      <>
        <View style={layout.compactRow}>
          <WeatherTile
            label={joinLabels([t('weather.wind'), formatWindDirection(windDirection)])}
            value={formatWindSpeed(windSpeed)}
            unit={t('weather.units.speed')}
            icon={<WindArrow windDirection={windDirection} />}
          />
          <WeatherTile
            label={t('weather.gustsNow')}
            value={formatWindSpeed(windGust)}
            unit={t('weather.units.speed')}
            color={getGustTextColor(windGust)}
          />
          <WeatherTile label={t('weather.temperature')} value={formatTemperature(tempC)} />
        </View>
        <GustBars hours={todayHours} />
        <StrongWindNotice hourlyForecasts={hourlyForecasts} maxLeadHours={todayHours.length} />
      </>
    );
  }

  return (
    <ForecastLoader
      campsiteId={campsiteId}
      skeleton={<ForecastSkeleton tileCount={3} tileHeight={65} chartHeight={76} />}
      renderForecast={renderForecast}
    />
  );
}
