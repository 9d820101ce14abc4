import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POST_TOPICS, QUICK_RECIPE_MAX_COOK_MINUTES } from '../../config/community';
import { colors, spacing } from '../../styles/tokens';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

const SORT_ORDERS = ['latest', 'popular'];

/** `filters` is `{ sort, topic?, maxCookMinutes? }`. Pressing a selected filter clears it. */
export default function FeedFilters({ kind, filters, onChange }) {
  const { t } = useTranslation();

  function getToggleProps(name, value) {
    const isSelected = filters[name] === value;
    return {
      isSelected,
      onPress: () => onChange({ ...filters, [name]: isSelected ? undefined : value }),
    };
  }

  return (
    <ChipRow key={kind} style={styles.row}>
      {SORT_ORDERS.map((sort) => (
        <Chip
          key={sort}
          label={t(`community.sorts.${sort}`)}
          isSelected={filters.sort === sort}
          onPress={() => onChange({ ...filters, sort })}
        />
      ))}
      <View style={styles.separator} />
      {kind === 'recipe' ? (
        <Chip
          label={t('community.recipe.quickFilter')}
          {...getToggleProps('maxCookMinutes', QUICK_RECIPE_MAX_COOK_MINUTES)}
        />
      ) : (
        POST_TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={t(`community.topics.${topic}`)}
            {...getToggleProps('topic', topic)}
          />
        ))
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: spacing.sm },
  separator: { width: 1, marginVertical: spacing.md, backgroundColor: colors.outline },
});
