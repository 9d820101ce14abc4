import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListCampsiteHighlightsQuery } from '../../services/campsitesApi';
import CampsiteTileSection from './CampsiteTileSection';

/** The first campsites that match `filters`, nearest first when there is a `position`. */
export default function CampsiteHighlights({ title, filters, position }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useListCampsiteHighlightsQuery({
    ...filters,
    ...position,
  });
  // Home's offline banner explains the missing section.
  if (!data && !isOnline) return null;

  return (
    <CampsiteTileSection
      title={title}
      campsites={data}
      error={isFetching ? undefined : error}
      onRetry={refetch}
      onSeeAll={() => navigation.navigate('Search', { initialFilters: filters })}
    />
  );
}
