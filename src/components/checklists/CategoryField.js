import union from 'lodash/union';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BUILT_IN_CATEGORIES, MAX_CATEGORY_LENGTH } from '../../config/checklists';
import { colors } from '../../styles/tokens';
import { getCategoryLabel } from '../../utils/checklistItems';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';
import FormTextField from '../common/FormTextField';

/** The chip that reveals a text field. No category is empty. */
const NEW_CATEGORY = '';

/** Sets the form's `category` to a built-in one, one of `usedCategories`, or a new name. */
export default function CategoryField({ control, usedCategories }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  const [isNewCategory, setIsNewCategory] = useState(false);

  function handleSelect(category) {
    setIsNewCategory(category === NEW_CATEGORY);
    field.onChange(category);
  }

  return (
    <>
      {isNewCategory && (
        <FormTextField
          autoFocus
          control={control}
          name="category"
          label={t('checklists.categoryName')}
          characterLimit={MAX_CATEGORY_LENGTH}
        />
      )}
      <View>
        <AppText variant="label" color={colors.secondaryText}>
          {t('checklists.category')}
        </AppText>
        <ChipGroup
          values={union(BUILT_IN_CATEGORIES, usedCategories, [NEW_CATEGORY])}
          selectedValues={[isNewCategory ? NEW_CATEGORY : field.value]}
          getLabel={(category) =>
            category === NEW_CATEGORY ? t('checklists.newCategory') : getCategoryLabel(category)
          }
          onSelect={handleSelect}
        />
      </View>
    </>
  );
}
