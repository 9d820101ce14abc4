import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AMENITY_ICONS } from '../../config/campsiteAttributes';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

export default function AmenityIcons({ amenities, highlightedAmenities }) {
  const { t } = useTranslation();
  if (amenities.length === 0) {
    return (
      <AppText variant="caption" color={colors.secondaryText}>
        {t('campsite.noAmenities')}
      </AppText>
    );
  }

  const label = joinLabels(amenities.map((amenity) => t(`attributes.amenities.${amenity}`)));
  return (
    <View role="img" aria-label={label} style={layout.compactRow}>
      {amenities.map((amenity) => (
        <Icon
          key={amenity}
          name={AMENITY_ICONS[amenity]}
          size={15}
          color={
            highlightedAmenities.includes(amenity) ? colors.accentBright : colors.secondaryText
          }
        />
      ))}
    </View>
  );
}
