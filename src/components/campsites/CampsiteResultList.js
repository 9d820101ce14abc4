import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import PagedList from '../common/PagedList';
import DataCredit from './DataCredit';

/** A PagedList for the result of useCampsiteSearch. Each new search starts at the top. */
export default function CampsiteResultList({ search, ...listProps }) {
  const { searchResult, searchKey } = search;
  const hasImportedCampsite = searchResult.currentData?.pages.some((page) =>
    page.items.some((campsite) => campsite.isImported),
  );

  return (
    <PagedList
      key={searchKey}
      query={searchResult}
      ListHeaderComponent={hasImportedCampsite ? <DataCredit style={styles.credit} /> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  credit: { marginBottom: spacing.md },
});
