import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import AccentFill from './AccentFill';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

const MAX_BADGE_COUNT = 99;

/** `variant` is 'filled', 'floating' (over an image or the map), 'plain' or 'accent'. */
export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = variant === 'accent' ? colors.onAccent : colors.text,
  badgeCount = 0,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={style}
      {...pressableProps}
    >
      <View style={[styles.button, styles[variant]]}>
        {variant === 'accent' && !isDisabled && <AccentFill />}
        {isLoading ? (
          <ActivityIndicator color={color} />
        ) : (
          <Icon name={icon} size={21} color={isDisabled ? colors.disabledText : color} />
        )}
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="badge"
            weight="bold"
            color={colors.onAccent}
            maxFontSizeMultiplier={1.2}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  filled: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floatingBackground,
  },
  accent: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: colors.controlBackground },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 19,
    minHeight: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
    backgroundColor: colors.accentBright,
  },
});
