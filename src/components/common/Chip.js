import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  onPress,
  ...pressableProps
}) {
  const color = isSelected ? colors.accentBright : colors.text;
  return (
    <ScalePressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={layout.shrink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.18) },
});
