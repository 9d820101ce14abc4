import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE } from '../../styles/tokens';
import { playLightHaptic } from '../../utils/haptics';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

/** With `hasStrikethrough`, a checked row's label is struck through. `children` follow the label. */
export default function CheckboxRow({
  label,
  isChecked,
  onChange,
  hasStrikethrough = false,
  style,
  children,
  ...pressableProps
}) {
  function handlePress() {
    playLightHaptic();
    onChange(!isChecked);
  }

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      pressedScale={0.98}
      onPress={handlePress}
      style={[layout.row, styles.row, style]}
      {...pressableProps}
    >
      <View style={[styles.mark, isChecked && styles.checkedMark]}>
        {isChecked && <Icon name="checkmark" size={16} color={colors.onAccent} />}
      </View>
      <AppText
        variant="bodyLarge"
        style={[layout.fill, isChecked && hasStrikethrough && styles.struckLabel]}
      >
        {label}
      </AppText>
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  checkedMark: { borderColor: colors.accentBright, backgroundColor: colors.accentBright },
  struckLabel: { color: colors.secondaryText, textDecorationLine: 'line-through' },
});
