import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors } from '../../styles/tokens';
import { formatPeriod, formatWholeWindSpeed } from '../../utils/weatherLabels';
import { getMaxValue, listStrongWindPeriods } from '../../utils/weatherRules';
import Notice from '../common/Notice';

/** Summarizes the periods of strong gusts that start within `maxLeadHours`, if there are any. */
export default function StrongWindNotice({ hourlyForecasts, maxLeadHours = Infinity }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const [firstPeriod, ...laterPeriods] = listStrongWindPeriods(hourlyForecasts)
    .filter(([firstHour]) => hourlyForecasts.indexOf(firstHour) < maxLeadHours)
    .map((hours) => ({
      period: formatPeriod(hours, currentTime, {
        isOpenEnded: hours.at(-1) === hourlyForecasts.at(-1),
      }),
      speed: formatWholeWindSpeed(getMaxValue(hours, 'windGust')),
    }));
  if (!firstPeriod) return null;

  const lines = [
    t('weather.strongWind.message', firstPeriod),
    ...laterPeriods.map((period) => t('weather.strongWind.laterPeriod', period)),
  ];
  return (
    <Notice
      role="alert"
      icon="warning"
      tint={colors.danger}
      title={t('weather.strongWind.title', firstPeriod)}
      message={lines.join('\n')}
    />
  );
}
