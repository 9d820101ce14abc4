import maxBy from 'lodash/maxBy';
import { useMemo, useState } from 'react';
import { getSeoulDate } from '../utils/seoulTime';
import { listHoursOnDate } from '../utils/weatherRules';

/** The hour that the day cards, the chart and the table share. It starts at the current hour. */
export function useForecastSelection(hours) {
  // A time, unlike an index, still names the same hour after the first one has passed.
  const [selectedTime, selectTime] = useState(null);
  const selectedHour = hours.find((hour) => hour.time === selectedTime) ?? hours[0];
  const selectedDate = getSeoulDate(selectedHour.time);
  const dayHours = useMemo(() => listHoursOnDate(hours, selectedDate), [hours, selectedDate]);

  /** Selects the hour of the date's peak gust, which is the value on its day card. */
  function selectDate(date) {
    selectTime(maxBy(listHoursOnDate(hours, date), (hour) => hour.windGust ?? 0).time);
  }

  return { selectedHour, selectedDate, dayHours, selectTime, selectDate };
}
