import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import { formatUpcomingDay } from '../../utils/weatherLabels';
import { findFloodRiskDate } from '../../utils/weatherRules';
import Notice from '../common/Notice';

export default function HeavyRainNotice({ hourlyForecasts, locationTypes }) {
  const { t } = useTranslation();
  const date = findFloodRiskDate(hourlyForecasts, locationTypes);
  if (!date) return null;

  return (
    <Notice
      role="alert"
      icon="rainy"
      tint={colors.info}
      title={t('weather.heavyRain.title', { day: formatUpcomingDay(date, new Date()) })}
      message={t('weather.heavyRain.message')}
    />
  );
}
