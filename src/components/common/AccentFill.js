import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';

/** Fills its parent, which must clip its overflow, with the gold gradient. */
export default function AccentFill() {
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentBright]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
