import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** A status or attribute label. It is not a control; see Chip. */
export default function Pill({ label, color = colors.secondaryText, icon, style, ...textProps }) {
  return (
    <View style={[styles.pill, { backgroundColor: applyOpacity(color, 0.15) }, style]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <AppText variant="badge" color={color} numberOfLines={1} style={layout.shrink} {...textProps}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
});
