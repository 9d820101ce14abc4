import { StyleSheet } from 'react-native';
import { colors, radii } from '../../styles/tokens';

export const mapStyles = StyleSheet.create({
  /** A panel over the map. */
  floatingPanel: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  /** A container that lets touches between its children reach the map. */
  touchTransparent: { pointerEvents: 'box-none' },
});
