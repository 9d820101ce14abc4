import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { MAX_TITLE_LENGTH } from '../../config/checklists';
import { createTextSchema } from '../../utils/textValidation';
import Button from '../common/Button';
import FormTextField from '../common/FormTextField';
import Sheet from '../common/Sheet';

const titleSchema = object({ title: createTextSchema({ maxLength: MAX_TITLE_LENGTH }) });

/** Asks for a checklist's title, which follows `suggestedTitle` until the user types. */
export default function ChecklistTitleSheet({
  isOpen,
  onClose,
  heading,
  suggestedTitle,
  submitLabel,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(titleSchema),
    values: { title: suggestedTitle },
    resetOptions: { keepDirtyValues: true },
  });

  useEffect(() => {
    if (isOpen) reset(undefined, { keepDirtyValues: false });
  }, [isOpen, reset]);

  function submitTitle({ title }) {
    onClose();
    onSubmit(title);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={heading}
      footer={<Button label={submitLabel} onPress={handleSubmit(submitTitle)} />}
    >
      <FormTextField
        selectTextOnFocus
        control={control}
        name="title"
        label={t('checklists.name')}
        characterLimit={MAX_TITLE_LENGTH}
        enterKeyHint="done"
      />
      {children}
    </Sheet>
  );
}
