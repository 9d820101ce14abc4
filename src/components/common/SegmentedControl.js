import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import AccentFill from './AccentFill';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

/** `segments` is a list of `{ value, label, icon? }`. */
export default function SegmentedControl({ segments, selectedValue, onSelect, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? colors.onAccent : colors.secondaryText;
        return (
          <ScalePressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.touchTarget}
          >
            <View style={styles.segment}>
              {isSelected && <AccentFill />}
              {icon && <Icon name={icon} size={15} color={color} />}
              <AppText
                variant="label"
                weight={isSelected ? 'bold' : 'semiBold'}
                color={color}
                align="center"
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  label: { flexShrink: 1, lineHeight: 16, letterSpacing: -0.3 },
});
