import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import ActionSheet from '../common/ActionSheet';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

const SORT_ICONS = { nearest: 'navigate-outline', name: 'text-outline' };

/** The number of results, and the control for their order. */
export default function ResultSummary({ totalCount, sort, onSortChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortLabel = t(`search.sort.${sort}`);

  return (
    <View style={[layout.row, layout.gutter]}>
      <AppText
        aria-live="polite"
        variant="overline"
        color={colors.secondaryText}
        style={layout.fill}
      >
        {totalCount !== undefined && t('search.resultCount', { count: totalCount })}
      </AppText>
      <ScalePressable
        aria-label={t('search.sort.current', { sortLabel })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.sortButton}
      >
        <AppText variant="label" weight="medium" color={colors.secondaryText}>
          {sortLabel}
        </AppText>
        <Icon name="chevron-down" size={15} color={colors.secondaryText} />
      </ScalePressable>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('search.sort.title')}
        actions={Object.entries(SORT_ICONS).map(([value, icon]) => ({
          icon,
          label: t(`search.sort.${value}`),
          isSelected: value === sort,
          onPress: () => onSortChange(value),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sortButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
