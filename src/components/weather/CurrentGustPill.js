import { useTranslation } from 'react-i18next';
import { useForecast } from '../../hooks/useForecast';
import { formatWholeWindSpeed } from '../../utils/weatherLabels';
import { isStrongGust } from '../../utils/weatherRules';
import Pill from '../common/Pill';
import { getGustTextColor } from './weatherColors';

/** The gust of the current hour. Renders nothing while it is unknown. */
export default function CurrentGustPill({ campsiteId, ...pillProps }) {
  const { t } = useTranslation();
  const { forecast } = useForecast(campsiteId);
  const windGust = forecast?.hourlyForecasts[0].windGust ?? null;
  if (windGust === null) return null;

  return (
    <Pill
      icon={isStrongGust(windGust) ? 'warning' : 'flag'}
      color={getGustTextColor(windGust)}
      label={t('weather.currentGust', { speed: formatWholeWindSpeed(windGust) })}
      {...pillProps}
    />
  );
}
