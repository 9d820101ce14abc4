import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { EMPTY_FILTERS, getAttributeLabel } from '../../utils/campsiteFilters';
import { formatDistance, listCampsiteTypes } from '../../utils/campsiteLabels';
import { formatCampsiteArea, joinLabels } from '../../utils/labels';
import BookmarkButton from '../bookmarks/BookmarkButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import AmenityIcons from './AmenityIcons';
import CampsiteImage from './CampsiteImage';
import CampsitePills from './CampsitePills';

const NARROW_SCREEN_WIDTH = 360;

/** Opens Campsite Detail after calling `onOpen`. Highlights the attributes that `filters` selects. */
export default function CampsiteCard({ campsite, filters = EMPTY_FILTERS, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const area = joinLabels([formatCampsiteArea(campsite), formatDistance(campsite.distanceKm)]);
  const accessibilityHint = joinLabels([
    area,
    campsite.isClosed && t('campsite.closed.title'),
    campsite.isOutdoor && t('attributes.outdoor'),
    ...listCampsiteTypes(campsite).map((type) => type.label),
    ...campsite.amenities.map((amenity) => getAttributeLabel('amenities', amenity)),
  ]);

  function handlePress() {
    onOpen?.();
    navigation.navigate('CampsiteDetail', { campsiteId: campsite.id });
  }

  return (
    <View testID="campsite-card">
      <Card
        aria-label={campsite.name}
        accessibilityHint={accessibilityHint}
        onPress={handlePress}
        style={[layout.row, styles.card]}
      >
        <CampsiteImage campsite={campsite} size={isNarrow ? 76 : 96} />
        <View style={styles.details}>
          <View>
            <AppText variant="subtitle" numberOfLines={2} style={styles.name}>
              {campsite.name}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {area}
            </AppText>
          </View>
          <CampsitePills campsite={campsite} filters={filters} maxCount={isNarrow ? 2 : 3} />
          <AmenityIcons amenities={campsite.amenities} highlightedAmenities={filters.amenities} />
        </View>
      </Card>
      {/* A sibling of the card: a screen reader cannot reach a button inside another button. */}
      <View style={styles.bookmark}>
        <BookmarkButton campsite={campsite} variant="plain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  details: { flex: 1, gap: 7 },
  name: { marginRight: spacing.xl, marginBottom: 2 },
  bookmark: { position: 'absolute', top: spacing.xs, right: 0 },
});
