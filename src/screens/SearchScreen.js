import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import CampsiteCard from '../components/campsites/CampsiteCard';
import CampsiteFilterSheet from '../components/campsites/CampsiteFilterSheet';
import CampsiteResultList from '../components/campsites/CampsiteResultList';
import LocationNotice from '../components/campsites/LocationNotice';
import BackButton from '../components/common/BackButton';
import EmptyState from '../components/common/EmptyState';
import ListSkeleton from '../components/common/ListSkeleton';
import Screen from '../components/common/Screen';
import SearchField from '../components/common/SearchField';
import FilterChipRow from '../components/search/FilterChipRow';
import RecentSearches from '../components/search/RecentSearches';
import ResultSummary from '../components/search/ResultSummary';
import { useCampsiteSearch } from '../hooks/useCampsiteSearch';
import { useUserLocation } from '../hooks/useUserLocation';
import { querySaved } from '../store/campsiteCacheSlice';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';
import { countActiveFilters, EMPTY_FILTERS, toFilterParameters } from '../utils/campsiteFilters';

/** Optional route params: `initialFilters`, and `initialControl` ('query' or 'filters') to open. */
export default function SearchScreen({ route }) {
  const { initialFilters, initialControl } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { position, requestLocation } = useUserLocation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, ...initialFilters });
  const [selectedSort, setSelectedSort] = useState(null);
  const [filterSheet, setFilterSheet] = useState({ isOpen: initialControl === 'filters' });

  const sort = position && selectedSort !== 'name' ? 'nearest' : 'name';
  const search = useCampsiteSearch(text, { ...toFilterParameters(filters), ...position, sort });
  const hasFilters = countActiveFilters(filters) > 0;

  // It depends on the debounced query, so a keystroke does not re-render the cards.
  const renderCampsite = useCallback(
    ({ item }) => (
      <CampsiteCard
        campsite={item}
        filters={filters}
        onOpen={() => dispatch(querySaved(search.query))}
      />
    ),
    [dispatch, filters, search.query],
  );

  function handleSortChange(newSort) {
    setSelectedSort(newSort);
    if (newSort === 'nearest' && !position) requestLocation();
  }

  /** Keeps the text while there are filters to remove, since it may match without them. */
  function clearFilters() {
    if (hasFilters) setFilters(EMPTY_FILTERS);
    else setText('');
  }

  return (
    <Screen>
      <View style={[layout.row, styles.header]}>
        <BackButton />
        <SearchField
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => dispatch(querySaved(text.trim()))}
          placeholder={t('search.placeholder')}
          autoFocus={initialControl === 'query'}
          style={layout.fill}
        />
      </View>
      <FilterChipRow
        filters={filters}
        onChange={setFilters}
        onOpen={(group) => setFilterSheet({ isOpen: true, group })}
      />
      {text === '' && !hasFilters && <RecentSearches onSelect={setText} />}
      <ResultSummary totalCount={search.totalCount} sort={sort} onSortChange={handleSortChange} />
      {selectedSort === 'nearest' && <LocationNotice style={styles.notice} />}
      <CampsiteResultList
        search={search}
        renderItem={renderCampsite}
        skeleton={<ListSkeleton rowCount={6} />}
        emptyState={
          <EmptyState
            scene="forest"
            icon="search"
            title={t('search.empty.title')}
            message={t(hasFilters ? 'search.empty.filterMessage' : 'search.empty.queryMessage')}
            action={{ label: t('search.empty.clearFilters'), onPress: clearFilters }}
          />
        }
      />
      <CampsiteFilterSheet
        {...filterSheet}
        onClose={() => setFilterSheet({ ...filterSheet, isOpen: false })}
        filters={filters}
        onChange={setFilters}
        resultCount={search.totalCount}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
