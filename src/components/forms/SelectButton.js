import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

/** Looks like a TextField, and opens a picker. */
export default function SelectButton({
  label,
  icon,
  valueText,
  placeholder,
  errorMessage,
  onPress,
}) {
  const text = valueText ?? placeholder;
  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.secondaryText}>
        {label}
      </AppText>
      <ScalePressable
        aria-label={`${label}: ${text}`}
        pressedScale={0.98}
        onPress={onPress}
        style={[layout.row, styles.button, errorMessage && styles.invalidButton]}
      >
        {icon && <Icon name={icon} color={colors.accentBright} />}
        <AppText
          variant="bodyLarge"
          color={valueText ? colors.text : colors.secondaryText}
          style={layout.fill}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.secondaryText} />
      </ScalePressable>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  button: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  invalidButton: { borderColor: colors.danger },
});
