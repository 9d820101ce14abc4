import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../styles/tokens';
import Icon from '../common/Icon';
import Landscape from './Landscape';

function getCircleStyle(diameter) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 };
}

/** A Landscape in a glowing circle, with an optional `icon` badge. `size` includes the glow. */
export default function RoundLandscape({ scene, icon, size }) {
  const glow = {
    boxShadow: `0 0 ${Math.round(size * 0.2)}px ${applyOpacity(colors.accent, 0.18)}`,
  };
  return (
    <View aria-hidden style={[styles.centered, getCircleStyle(size)]}>
      <View style={[styles.centered, styles.ring, getCircleStyle(size * 0.78), glow]}>
        <View style={[styles.picture, getCircleStyle(size * 0.7)]}>
          <Landscape scene={scene} />
        </View>
        {icon && (
          <View style={[styles.centered, styles.badge, getCircleStyle(size * 0.23)]}>
            <Icon name={icon} size={size * 0.12} color={colors.accentBright} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { backgroundColor: colors.surface },
  picture: { overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.controlBackground,
  },
});
