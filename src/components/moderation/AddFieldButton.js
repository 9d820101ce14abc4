import difference from 'lodash/difference';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CORRECTION_FIELD_ICONS, EDITABLE_FIELDS } from '../../config/correctionFields';
import ActionSheet from '../common/ActionSheet';
import Button from '../common/Button';

/** Offers the editable fields that are not in `shownFields`. */
export default function AddFieldButton({ shownFields, onAdd }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const remainingFields = difference(EDITABLE_FIELDS, shownFields);

  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        isCompact
        label={t('moderation.corrections.addField')}
        isDisabled={remainingFields.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('moderation.corrections.addField')}
        onClose={() => setIsOpen(false)}
        actions={remainingFields.map((field) => ({
          label: t(`corrections.fields.${field}`),
          icon: CORRECTION_FIELD_ICONS[field],
          onPress: () => onAdd(field),
        }))}
      />
    </>
  );
}
