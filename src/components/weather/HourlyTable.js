import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../common/Button';
import HourlyRow, { hourlyColumnStyles } from './HourlyRow';
import TableHeader from './TableHeader';
import { tableStyles } from './tableStyles';

const COLLAPSED_ROW_COUNT = 6;
const EXPANDED_ROW_COUNT = 24;
const ROW_COUNT_BEFORE_SELECTION = 2;

/** Returns `rowCount` hours from `startIndex`, or from an earlier index near the end of `hours`. */
function sliceHours(hours, startIndex, rowCount) {
  const clampedIndex = clamp(startIndex, 0, Math.max(0, hours.length - rowCount));
  return hours.slice(clampedIndex, clampedIndex + rowCount);
}

/** The hours around `selectedHour` or, when expanded, 24 hours from `firstDayHour`. */
export default function HourlyTable({ hours, selectedHour, firstDayHour }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleHours = isExpanded
    ? sliceHours(hours, hours.indexOf(firstDayHour), EXPANDED_ROW_COUNT)
    : sliceHours(
        hours,
        hours.indexOf(selectedHour) - ROW_COUNT_BEFORE_SELECTION,
        COLLAPSED_ROW_COUNT,
      );

  return (
    <View>
      <TableHeader columnStyles={hourlyColumnStyles} />
      <View role="list">
        {visibleHours.map((hour) => (
          <HourlyRow key={hour.time} hour={hour} isSelected={hour === selectedHour} />
        ))}
      </View>
      {hours.length > COLLAPSED_ROW_COUNT && (
        <View style={tableStyles.separator}>
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'weather.showFewerHours' : 'weather.showMoreHours')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}
