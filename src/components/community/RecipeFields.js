import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_INGREDIENT_COUNT, MAX_SERVINGS } from '../../config/community';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FormTextField from '../common/FormTextField';
import Stepper from '../common/Stepper';
import IngredientField from './IngredientField';

export default function RecipeFields({ control, setFocus }) {
  const { t } = useTranslation();
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'ingredients' });
  const canAddRow = rows.length < MAX_INGREDIENT_COUNT;
  const addRow = () => append({ label: '' });

  function focusNextRow(index) {
    if (index + 1 < rows.length) setFocus(`ingredients.${index + 1}.label`);
    else if (canAddRow) addRow();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="cookMinutes"
        label={t('community.compose.cookMinutes')}
        placeholder={t('community.compose.cookMinutesPlaceholder')}
        inputMode="numeric"
      />
      <Card style={styles.servings}>
        <Controller
          control={control}
          name="servings"
          render={({ field }) => (
            <Stepper
              label={t('community.compose.servings')}
              value={field.value}
              min={1}
              max={MAX_SERVINGS}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <View style={styles.ingredients}>
        <AppText variant="label" color={colors.secondaryText}>
          {t('community.recipe.ingredients')}
        </AppText>
        {rows.map((row, index) => (
          <IngredientField
            key={row.id}
            control={control}
            index={index}
            isRemovable={rows.length > 1}
            onRemove={() => remove(index)}
            onSubmitEditing={() => focusNextRow(index)}
          />
        ))}
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('community.compose.addIngredient')}
          isDisabled={!canAddRow}
          onPress={addRow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  servings: { paddingVertical: spacing.sm, paddingRight: spacing.sm, borderRadius: radii.input },
  ingredients: { gap: spacing.sm, marginVertical: spacing.xs },
});
