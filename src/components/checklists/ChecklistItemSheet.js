import { yupResolver } from '@hookform/resolvers/yup';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { MAX_CATEGORY_LENGTH, MAX_LABEL_LENGTH, MAX_QTY } from '../../config/checklists';
import { layout } from '../../styles/layout';
import { listCategories } from '../../utils/checklistItems';
import { createTextSchema } from '../../utils/textValidation';
import Button from '../common/Button';
import FormTextField from '../common/FormTextField';
import Sheet from '../common/Sheet';
import Stepper from '../common/Stepper';
import CategoryField from './CategoryField';
import ItemPositionRow from './ItemPositionRow';

const itemSchema = object({
  label: createTextSchema({ maxLength: MAX_LABEL_LENGTH }),
  category: createTextSchema({ maxLength: MAX_CATEGORY_LENGTH }),
});

/** Edits `item`, which is one of `items`. Dismissing the sheet also saves valid changes. */
export default function ChecklistItemSheet({ isOpen, onClose, item, items, itemActions }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(itemSchema),
    values: pick(item, 'label', 'qty', 'category'),
  });
  const { field: qtyField } = useController({ control, name: 'qty' });

  useEffect(() => {
    if (isOpen) reset();
  }, [isOpen, reset]);

  function saveItem(changes) {
    if (!isMatch(item, changes)) itemActions.updateItem(item, changes);
    onClose();
  }

  function deleteItem() {
    itemActions.deleteItem(item);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleSubmit(saveItem, onClose)}
      title={t('checklists.editItem')}
      footer={
        <View style={layout.compactRow}>
          <Button variant="danger" label={t('common.delete')} onPress={deleteItem} />
          <Button label={t('common.done')} onPress={handleSubmit(saveItem)} style={layout.fill} />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('checklists.itemName')}
        characterLimit={MAX_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <Stepper
        label={t('checklists.qty')}
        value={qtyField.value}
        min={1}
        max={MAX_QTY}
        onChange={qtyField.onChange}
      />
      <ItemPositionRow item={item} items={items} onMove={itemActions.moveItem} />
      <CategoryField control={control} usedCategories={listCategories(items)} />
    </Sheet>
  );
}
