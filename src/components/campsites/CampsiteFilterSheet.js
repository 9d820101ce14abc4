import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  FILTER_OPTIONS,
  getAttributeLabel,
  getSelectedValues,
  toggleFilterValue,
} from '../../utils/campsiteFilters';
import Button from '../common/Button';
import ChipGroup from '../common/ChipGroup';
import ListCard from '../common/ListCard';
import SectionHeader from '../common/SectionHeader';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';

// The regions come last, because they would push the other groups out of view.
const SHEET_GROUPS = ['locationTypes', 'floorTypes', 'amenities', 'region'];

/**
 * Edits `filters`; each change applies at once. With `group`, it shows that group alone.
 * `children` are extra controls above the filters.
 */
export default function CampsiteFilterSheet({
  isOpen,
  onClose,
  filters,
  onChange,
  resultCount,
  group: onlyGroup,
  children,
}) {
  const { t } = useTranslation();
  const clearedFilters = onlyGroup
    ? { ...filters, [onlyGroup]: EMPTY_FILTERS[onlyGroup] }
    : EMPTY_FILTERS;

  const footer = (
    <View style={layout.row}>
      <Button
        variant="text"
        label={t('search.filters.reset')}
        isDisabled={countActiveFilters(filters) === countActiveFilters(clearedFilters)}
        onPress={() => onChange(clearedFilters)}
      />
      <Button
        label={
          resultCount === undefined
            ? t('search.filters.showResults')
            : t('search.filters.showCount', { count: resultCount })
        }
        onPress={() => onClose()}
        style={layout.fill}
      />
    </View>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={onlyGroup ? t(`search.groups.${onlyGroup}`) : t('search.filters.title')}
      footer={footer}
    >
      {children}
      {!onlyGroup && (
        <ListCard>
          <SwitchRow
            icon="bonfire-outline"
            title={t('search.filters.outdoorOnly')}
            subtitle={t('search.filters.outdoorHint')}
            isOn={filters.isOutdoor}
            onChange={(isOutdoor) => onChange({ ...filters, isOutdoor })}
          />
        </ListCard>
      )}
      {(onlyGroup ? [onlyGroup] : SHEET_GROUPS).map((group) => (
        <View key={group}>
          {!onlyGroup && (
            <SectionHeader title={t(`search.groups.${group}`)} style={styles.groupHeader} />
          )}
          <ChipGroup
            values={FILTER_OPTIONS[group]}
            selectedValues={getSelectedValues(filters, group)}
            getLabel={(value) => getAttributeLabel(group, value)}
            onSelect={(value) => onChange(toggleFilterValue(filters, group, value))}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groupHeader: { marginTop: spacing.xs, marginBottom: spacing.xs },
});
