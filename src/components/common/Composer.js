import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { countCharacters } from '../../utils/textValidation';
import BaseTextInput from './BaseTextInput';
import CharacterCounter from './CharacterCounter';
import IconButton from './IconButton';

/** The counter appears from this fraction of `characterLimit`. */
const COUNTER_THRESHOLD = 0.8;

/** A growing input with a submit button. Text over the limit is kept, and cannot be submitted. */
export default function Composer({
  value,
  placeholder,
  characterLimit,
  onSubmit,
  submitLabel,
  submitIcon = 'arrow-up',
  isSubmitDisabled = false,
  isSubmitting = false,
  multiline = true,
  ...inputProps
}) {
  const text = value.trim();
  const characterCount = countCharacters(text);
  const canSubmit = !isSubmitDisabled && characterCount > 0 && characterCount <= characterLimit;

  function handleSubmit() {
    if (canSubmit && !isSubmitting) onSubmit(text);
  }

  return (
    <View style={styles.composer}>
      {characterCount >= characterLimit * COUNTER_THRESHOLD && (
        <CharacterCounter characterCount={characterCount} characterLimit={characterLimit} />
      )}
      <View style={styles.row}>
        <BaseTextInput
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          multiline={multiline}
          submitBehavior={multiline ? 'newline' : 'submit'}
          onSubmitEditing={multiline ? undefined : handleSubmit}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          variant="accent"
          icon={submitIcon}
          label={submitLabel}
          isDisabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
});
