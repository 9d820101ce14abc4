import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens';
import { formatTemperature } from '../../utils/weatherLabels';
import { tableStyles } from './tableStyles';
import ValueText from './ValueText';

/** A low and a high, with a bar for their span on `axis`. Both props are `{ minTempC, maxTempC }`. */
export default function TemperatureRange({ range, axis }) {
  return (
    <View style={[tableStyles.cell, styles.container]}>
      <ValueText weight="medium" color={colors.secondaryText} align="right" style={styles.value}>
        {formatTemperature(range.minTempC)}
      </ValueText>
      <View style={styles.track}>
        {range.minTempC !== null && (
          <>
            <View style={{ flex: range.minTempC - axis.minTempC }} />
            <LinearGradient
              colors={[colors.info, colors.accentBright]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[styles.bar, { flex: range.maxTempC - range.minTempC }]}
            />
            <View style={{ flex: axis.maxTempC - range.maxTempC }} />
          </>
        )}
      </View>
      <ValueText align="right" style={styles.value}>
        {formatTemperature(range.maxTempC)}
      </ValueText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  value: { minWidth: 26 },
  track: {
    flex: 1,
    height: 4,
    flexDirection: 'row',
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  bar: { minWidth: 4, borderRadius: 2 },
});
