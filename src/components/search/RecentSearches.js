import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { recentQueriesCleared, selectRecentQueries } from '../../store/campsiteCacheSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import SectionHeader from '../common/SectionHeader';

export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queries = useSelector(selectRecentQueries);
  if (queries.length === 0) return null;

  return (
    <View style={styles.section}>
      <View style={layout.gutter}>
        <SectionHeader
          title={t('search.recent.title')}
          action={{
            label: t('search.recent.clear'),
            onPress: () => dispatch(recentQueriesCleared()),
          }}
        />
      </View>
      <ChipRow>
        {queries.map((query) => (
          <Chip key={query} icon="time-outline" label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
