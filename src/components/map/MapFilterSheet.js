import { useTranslation } from 'react-i18next';
import { getHourStartMs } from '../../utils/mapTimeline';
import { CALM_WEATHER_LIMITS } from '../../utils/markerFilters';
import { formatSeoulTime } from '../../utils/seoulTime';
import CampsiteFilterSheet from '../campsites/CampsiteFilterSheet';
import ListCard from '../common/ListCard';
import SwitchRow from '../common/SwitchRow';

/** Search's filters, and "Calm and dry" for the day of `epochHour`, which needs weather. */
export default function MapFilterSheet({ epochHour, filters, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const hasWeather = epochHour !== undefined;
  const subtitle = hasWeather
    ? t('map.calmWeather.hint', {
        ...CALM_WEATHER_LIMITS,
        day: formatSeoulTime(getHourStartMs(epochHour), 'weekdayDayMonth'),
      })
    : t('weather.unavailable.title');

  return (
    <CampsiteFilterSheet filters={filters} onChange={onChange} {...sheetProps}>
      <ListCard>
        <SwitchRow
          icon="sunny-outline"
          title={t('map.calmWeather.title')}
          subtitle={subtitle}
          isOn={hasWeather && Boolean(filters.isCalmWeatherOnly)}
          isDisabled={!hasWeather}
          onChange={(isCalmWeatherOnly) => onChange({ ...filters, isCalmWeatherOnly })}
        />
      </ListCard>
    </CampsiteFilterSheet>
  );
}
