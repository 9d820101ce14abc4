import { ActivityIndicator, StyleSheet } from 'react-native';
import { applyOpacity, colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import AccentFill from './AccentFill';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  outline: colors.accentBright,
  danger: colors.danger,
  text: colors.accentBright,
};

/** `variant` is a key of LABEL_COLORS. A loading button ignores presses. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const labelColor = isDisabled ? colors.disabledText : LABEL_COLORS[variant];
  const iconColor = variant === 'secondary' && !isDisabled ? colors.accentBright : labelColor;

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {variant === 'primary' && !isDisabled && <AccentFill />}
      {isLoading && <ActivityIndicator color={labelColor} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={iconColor} />}
      <AppText
        variant={isCompact ? 'body' : 'bodyLarge'}
        weight="bold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  secondary: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.controlBackground,
  },
  outline: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.15),
  },
  danger: {
    borderWidth: 1,
    borderColor: applyOpacity(colors.danger, 0.45),
    backgroundColor: applyOpacity(colors.danger, 0.12),
  },
  text: { paddingHorizontal: spacing.sm },
  disabled: { borderColor: colors.divider, backgroundColor: colors.cardBackground },
  label: { flexShrink: 1, lineHeight: 20 },
});
