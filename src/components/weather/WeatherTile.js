import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import ValueLabel from './ValueLabel';
import ValueText from './ValueText';

export default function WeatherTile({ label, icon, value, unit, color }) {
  return (
    <View accessible style={styles.tile}>
      <View style={styles.heading}>
        <ValueLabel>{label}</ValueLabel>
        {icon}
      </View>
      <ValueText variant="title" color={color} unit={unit}>
        {value}
      </ValueText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '24%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: colors.cardBackground,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
