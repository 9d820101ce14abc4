import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { formatCampsiteArea } from '../../utils/labels';
import CampsitePills from '../campsites/CampsitePills';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

const MAX_LARGE_TITLE_LENGTH = 17;

export default function CampsiteHeading({ campsite }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const address = campsite.address || formatCampsiteArea(campsite);

  return (
    <View style={styles.heading}>
      <CampsitePills campsite={campsite} />
      <AppText
        role="heading"
        variant={campsite.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        style={styles.name}
      >
        {campsite.name}
      </AppText>
      <ScalePressable
        aria-label={t('campsite.copyAddress', { address })}
        pressedScale={0.98}
        onPress={() => copyText(address)}
        style={styles.address}
      >
        <Icon name="location-outline" size={16} color={colors.secondaryText} />
        <AppText variant="label" weight="medium" color={colors.secondaryText} style={layout.shrink}>
          {address}
        </AppText>
        <Icon name="copy-outline" size={16} color={colors.accentBright} />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The address's touch target already provides most of the gap below.
  heading: { marginBottom: -spacing.sm },
  name: { marginTop: spacing.sm },
  address: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
});
