import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors } from '../../styles/tokens';

/** Fades the bottom of a header image into the screen background. */
export default function BottomFade() {
  return (
    <LinearGradient
      colors={[applyOpacity(colors.background, 0), colors.background]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: '24%',
    pointerEvents: 'none',
  },
});
