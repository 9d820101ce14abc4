import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import { mapStyles } from './mapStyles';

/** Explains why markers are missing. `mapMarkers` is the result of useMapMarkers. */
export default function MarkerStatus({ mapMarkers, hasFilters, onClearFilters }) {
  const { t } = useTranslation();
  const { matchCount, hasStoredMarkersOnly, error, refetch } = mapMarkers;

  if (error) {
    return (
      <Notice
        role="alert"
        icon="alert-circle-outline"
        title={t('map.markers.failed')}
        message={hasStoredMarkersOnly ? t('map.markers.storedOnly') : getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
        style={mapStyles.floatingPanel}
      />
    );
  }
  if (matchCount === undefined) {
    return (
      <View style={[layout.compactRow, mapStyles.floatingPanel, styles.progress]}>
        <ActivityIndicator color={colors.accentBright} />
        <AppText variant="label">{t('map.markers.loading')}</AppText>
      </View>
    );
  }
  if (matchCount > 0) return null;

  return (
    <Notice
      role="alert"
      icon="search-outline"
      title={t(hasFilters ? 'search.empty.title' : 'map.markers.emptyCatalogue')}
      action={hasFilters && { label: t('search.empty.clearFilters'), onPress: onClearFilters }}
      style={mapStyles.floatingPanel}
    />
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
