import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCampsiteSearch } from '../../hooks/useCampsiteSearch';
import { useUserLocation } from '../../hooks/useUserLocation';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatCampsiteArea } from '../../utils/labels';
import EmptyState from '../common/EmptyState';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import ListSkeleton from '../common/ListSkeleton';
import SearchField from '../common/SearchField';
import CampsiteImage from './CampsiteImage';
import CampsiteResultList from './CampsiteResultList';

const THUMBNAIL_SIZE = 44;

/** A search field with its results, nearest first when the position is known. It fills a screen. */
export default function CampsitePicker({ onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { position } = useUserLocation();
  const search = useCampsiteSearch(text, position);

  return (
    <View style={layout.fill}>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('search.placeholder')}
        style={styles.field}
      />
      <CampsiteResultList
        search={search}
        skeleton={<ListSkeleton rowCount={7} thumbnailSize={THUMBNAIL_SIZE} />}
        emptyState={
          <EmptyState
            scene="forest"
            icon="search"
            title={t('search.empty.title')}
            message={t('search.empty.queryMessage')}
          />
        }
        renderItem={({ item: campsite }) => (
          <ListCard>
            <ListRow
              leading={<CampsiteImage campsite={campsite} size={THUMBNAIL_SIZE} />}
              title={campsite.name}
              subtitle={formatCampsiteArea(campsite)}
              onPress={() => onSelect(campsite)}
            />
          </ListCard>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
