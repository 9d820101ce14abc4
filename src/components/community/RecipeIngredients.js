import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ingredientsUnchecked,
  ingredientToggled,
  selectPostEntry,
} from '../../store/postCacheSlice';
import { spacing } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import AddToChecklistButton from '../checklists/AddToChecklistButton';
import CheckboxRow from '../common/CheckboxRow';
import ListCard from '../common/ListCard';
import SectionHeader from '../common/SectionHeader';

export default function RecipeIngredients({ recipe: { id: postId, title, ingredients } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const entry = useSelector((state) => selectPostEntry(state, postId));
  const checkedIndexes = entry?.checkedIngredientIndexes ?? [];
  const hasCheckedIngredient = checkedIndexes.length > 0;
  const uncheckAction = {
    label: t('community.recipe.uncheckAll'),
    onPress: () => dispatch(ingredientsUnchecked(postId)),
  };

  return (
    <>
      <SectionHeader
        title={joinLabels([
          t('community.recipe.ingredients'),
          hasCheckedIngredient && `${checkedIndexes.length}/${ingredients.length}`,
        ])}
        action={hasCheckedIngredient && uncheckAction}
      />
      <ListCard>
        {ingredients.map((label, index) => (
          <CheckboxRow
            key={index}
            hasStrikethrough
            label={label}
            isChecked={checkedIndexes.includes(index)}
            onChange={() => dispatch(ingredientToggled({ postId, index }))}
            style={styles.row}
          />
        ))}
      </ListCard>
      <AddToChecklistButton title={title} labels={ingredients} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
