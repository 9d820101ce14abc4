import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import SectionHeader from '../common/SectionHeader';
import DailyOutlook from './DailyOutlook';
import ForecastLoader from './ForecastLoader';
import ForecastSkeleton from './ForecastSkeleton';
import HeavyRainNotice from './HeavyRainNotice';
import HourlyForecastPanel from './HourlyForecastPanel';
import StrongWindNotice from './StrongWindNotice';
import WindyAttribution from './WindyAttribution';

export default function ForecastSection({ campsite }) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <SectionHeader title={t('weather.title')} />
      <ForecastLoader
        campsiteId={campsite.id}
        skeleton={<ForecastSkeleton tileCount={4} tileHeight={104} chartHeight={280} />}
        renderForecast={({ hourlyForecasts, dailyForecasts, fetchedAt }) => (
          <>
            <StrongWindNotice hourlyForecasts={hourlyForecasts} />
            <HeavyRainNotice
              hourlyForecasts={hourlyForecasts}
              locationTypes={campsite.locationTypes}
            />
            <HourlyForecastPanel hours={hourlyForecasts} />
            <DailyOutlook dailyForecasts={dailyForecasts} />
            <WindyAttribution fetchedAt={fetchedAt} />
          </>
        )}
      />
    </View>
  );
}
