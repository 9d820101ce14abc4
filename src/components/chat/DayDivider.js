import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDayName, getSeoulDate } from '../../utils/seoulTime';
import MessageDivider from './MessageDivider';

function getSeoulYear(time) {
  return getSeoulDate(time).split('-')[0];
}

export default function DayDivider({ time }) {
  const currentTime = useCurrentTime();
  const formatName = getSeoulYear(time) === getSeoulYear(currentTime) ? 'fullDay' : 'dayMonthYear';
  return <MessageDivider label={formatDayName(time, currentTime, formatName)} />;
}
