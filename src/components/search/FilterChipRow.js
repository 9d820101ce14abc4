import { useTranslation } from 'react-i18next';
import {
  countActiveFilters,
  FILTER_GROUPS,
  getAttributeLabel,
  getSelectedValues,
  toggleFilterValue,
} from '../../utils/campsiteFilters';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** The active filters, which a press removes, then the unused groups, which call `onOpen(group)`. */
export default function FilterChipRow({ filters, onChange, onOpen }) {
  const { t } = useTranslation();
  const activeCount = countActiveFilters(filters);
  const unusedGroups = FILTER_GROUPS.filter(
    (group) => getSelectedValues(filters, group).length === 0,
  );

  function renderActiveChip(label, remainingFilters) {
    return (
      <Chip
        key={label}
        isSelected
        label={label}
        aria-label={t('search.filters.remove', { label })}
        trailingIcon="close"
        onPress={() => onChange(remainingFilters)}
      />
    );
  }

  return (
    // The key scrolls the row back to the active filters when their number changes.
    <ChipRow key={activeCount}>
      <Chip
        icon="options-outline"
        label={activeCount > 0 ? String(activeCount) : t('search.filters.title')}
        aria-label={t('search.filters.title')}
        isSelected={activeCount > 0}
        onPress={() => onOpen()}
      />
      {filters.isOutdoor &&
        renderActiveChip(t('attributes.outdoor'), { ...filters, isOutdoor: false })}
      {FILTER_GROUPS.flatMap((group) =>
        getSelectedValues(filters, group).map((value) =>
          renderActiveChip(
            getAttributeLabel(group, value),
            toggleFilterValue(filters, group, value),
          ),
        ),
      )}
      {unusedGroups.map((group) => (
        <Chip
          key={group}
          label={t(`search.groups.${group}`)}
          trailingIcon="chevron-down"
          onPress={() => onOpen(group)}
        />
      ))}
      {!filters.isOutdoor && (
        <Chip
          label={t('attributes.outdoor')}
          onPress={() => onChange({ ...filters, isOutdoor: true })}
        />
      )}
    </ChipRow>
  );
}
