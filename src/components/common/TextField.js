import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import { countCharacters } from '../../utils/textValidation';
import AppText from './AppText';
import BaseTextInput from './BaseTextInput';
import CharacterCounter from './CharacterCounter';
import FieldError from './FieldError';

/** A labelled input. `characterLimit` shows a counter and never truncates the text. */
export default function TextField({
  label,
  value,
  hint,
  errorMessage,
  characterLimit,
  multiline = false,
  style,
  ...inputProps
}) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color={colors.secondaryText}>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={value}
        error={Boolean(errorMessage)}
        multiline={multiline}
        // The field grows with its text, so that the form keeps the caret above the keyboard.
        scrollEnabled={!multiline}
        render={(props) => <BaseTextInput {...props} />}
        outlineStyle={styles.outline}
        contentStyle={multiline && styles.multilineContent}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(errorMessage || hint || characterLimit) && (
        <View style={styles.footer}>
          <View style={layout.fill}>
            {errorMessage ? (
              <FieldError message={errorMessage} />
            ) : (
              <AppText variant="caption" color={colors.secondaryText}>
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit && (
            <CharacterCounter
              characterCount={countCharacters(value.trim())}
              characterLimit={characterLimit}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { fontSize: 15, backgroundColor: colors.cardBackground },
  outline: { borderRadius: radii.input, borderWidth: 1 },
  multilineContent: { minHeight: 132, paddingTop: 14, paddingBottom: 14, lineHeight: 22 },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
});
