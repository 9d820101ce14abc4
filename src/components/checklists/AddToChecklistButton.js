import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSnackbar } from '../../context/SnackbarContext';
import { useChecklistActions } from '../../hooks/useChecklistActions';
import { selectChecklists } from '../../store/checklistsSlice';
import { createIngredientItems, createTitle } from '../../utils/checklists';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';

/** Adds a recipe's ingredient `labels` to a checklist, or to a new one named `title`. */
export default function AddToChecklistButton({ title, labels }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const checklists = useSelector(selectChecklists);
  const { addItems, createChecklist } = useChecklistActions();
  const [isOpen, setIsOpen] = useState(false);

  function reportAddedItems(checklist, items) {
    const messageKey = items.length > 0 ? 'checklists.recipe.added' : 'checklists.recipe.noneAdded';
    showSnackbar(t(messageKey, { count: items.length }), {
      label: t('checklists.recipe.open'),
      onPress: () => navigation.navigate('Checklist', { checklistId: checklist.id }),
    });
  }

  function addToNewChecklist() {
    setIsOpen(false);
    const items = createIngredientItems(labels, []);
    const checklist = createChecklist({ title: createTitle(title), items });
    if (checklist) reportAddedItems(checklist, items);
  }

  function addToChecklist(checklist) {
    setIsOpen(false);
    const items = createIngredientItems(labels, checklist.items);
    if (addItems(checklist, items)) reportAddedItems(checklist, items);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="checkbox-outline"
        label={t('checklists.recipe.add')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('checklists.recipe.add')}>
        <ListCard>
          <ListRow
            icon="add-circle-outline"
            title={t('checklists.new')}
            subtitle={title}
            onPress={addToNewChecklist}
          />
          {checklists.map((checklist) => (
            <ListRow
              key={checklist.id}
              icon="checkbox-outline"
              title={checklist.title}
              subtitle={t('checklists.itemCount', { count: checklist.items.length })}
              onPress={() => addToChecklist(checklist)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
