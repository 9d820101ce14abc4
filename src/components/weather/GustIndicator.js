import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { isStrongGust, STRONG_GUST_THRESHOLD_MPS } from '../../utils/weatherRules';
import { getWindColor } from '../../utils/weatherScales';
import Icon from '../common/Icon';

/** A bar that fills towards the strong-gust threshold, and the warning icon from there on. */
export default function GustIndicator({ windGust }) {
  if (windGust === null) return null;
  if (isStrongGust(windGust)) return <Icon name="warning" size={15} color={colors.danger} />;

  const fill = {
    flex: windGust / STRONG_GUST_THRESHOLD_MPS,
    backgroundColor: getWindColor(windGust),
  };
  return (
    <View style={styles.track}>
      <View style={fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    maxWidth: 64,
    height: 4,
    flexDirection: 'row',
    marginRight: spacing.xs,
    borderRadius: 2,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
});
