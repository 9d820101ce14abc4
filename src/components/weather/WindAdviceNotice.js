import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import { formatDayName, formatSeoulTime, getSeoulHour } from '../../utils/seoulTime';
import { formatWindSpeed } from '../../utils/weatherLabels';
import {
  getMaxValue,
  getWindAdvice,
  PEG_WIND_THRESHOLD_MPS,
  STRONG_GUST_THRESHOLD_MPS,
  TARP_WIND_THRESHOLD_MPS,
} from '../../utils/weatherRules';
import Notice from '../common/Notice';

const NOTICE_PROPS_BY_LEVEL = {
  light: { icon: 'leaf-outline' },
  pegs: { icon: 'hammer-outline', tint: colors.accentBright },
  tarps: { icon: 'flag', tint: colors.danger },
};

function getTitleContext(startTime, currentTime) {
  if (Date.parse(startTime) <= currentTime) return 'now';
  return getSeoulHour(startTime) === 0 ? 'midnight' : undefined;
}

/** What to do about the wind during `dayHours`, the hours of one date. */
export default function WindAdviceNotice({ dayHours }) {
  const { t } = useTranslation();
  const advice = getWindAdvice(dayHours);
  if (!advice) return null;

  const { level, firstHour } = advice;
  const currentTime = new Date();
  const instruction = t(`weather.advice.${level}.title`, {
    context: getTitleContext(firstHour.time, currentTime),
    time: formatSeoulTime(firstHour.time, 'time'),
  });
  return (
    <Notice
      title={joinLabels([formatDayName(firstHour.time, currentTime, 'weekdayDay'), instruction])}
      message={t(`weather.advice.${level}.message`, {
        windSpeed: formatWindSpeed(getMaxValue(dayHours, 'windSpeed')),
        pegThreshold: PEG_WIND_THRESHOLD_MPS,
        tarpThreshold: TARP_WIND_THRESHOLD_MPS,
        gustThreshold: STRONG_GUST_THRESHOLD_MPS,
      })}
      {...NOTICE_PROPS_BY_LEVEL[level]}
    />
  );
}
