import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import BaseTextInput from '../common/BaseTextInput';
import FieldError from '../common/FieldError';
import IconButton from '../common/IconButton';

export default function IngredientField({
  control,
  index,
  isRemovable,
  onRemove,
  onSubmitEditing,
}) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: `ingredients.${index}.label`,
    // The first row shows the error for an empty list, which text in any row resolves.
    rules: { deps: 'ingredients.0.label' },
  });
  const position = index + 1;

  return (
    <>
      <View style={[styles.field, error && styles.invalidField]}>
        <BaseTextInput
          ref={ref}
          aria-label={t('community.compose.ingredient', { position })}
          placeholder={t(`community.compose.${index === 0 ? 'ingredientExample' : 'ingredient'}`, {
            position,
          })}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmitEditing}
          style={styles.input}
        />
        <IconButton
          variant="plain"
          icon="close"
          color={colors.secondaryText}
          label={t('community.compose.removeIngredient', { position })}
          isDisabled={!isRemovable}
          onPress={onRemove}
        />
      </View>
      <FieldError message={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  invalidField: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 48, paddingLeft: spacing.lg },
});
