import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AMENITIES, AMENITY_ICONS } from '../../config/campsiteAttributes';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Notice from '../common/Notice';

/** From this number, the amenities spread over the whole width. */
const MIN_JUSTIFIED_COUNT = 5;

export default function AmenityList({ amenities }) {
  const { t } = useTranslation();
  if (amenities.length === 0) {
    return <Notice title={t('campsite.noAmenities')} message={t('campsite.noAmenitiesHint')} />;
  }

  return (
    <View style={[styles.list, amenities.length >= MIN_JUSTIFIED_COUNT && styles.justifiedList]}>
      {AMENITIES.filter((amenity) => amenities.includes(amenity)).map((amenity) => (
        <View key={amenity} style={styles.amenity}>
          <Icon name={AMENITY_ICONS[amenity]} size={23} color={colors.accentBright} />
          <AppText variant="badge" weight="medium" color={colors.secondaryText}>
            {t(`attributes.amenities.${amenity}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: spacing.xl,
    marginBottom: spacing.xs,
  },
  justifiedList: { justifyContent: 'space-between', columnGap: spacing.xs },
  amenity: { alignItems: 'center', gap: spacing.xs },
});
