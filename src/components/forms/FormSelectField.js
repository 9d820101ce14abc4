import { useState } from 'react';
import { useController } from 'react-hook-form';
import ActionSheet from '../common/ActionSheet';
import SelectButton from './SelectButton';

/** Chooses one of `options` (`{ value, label, icon? }`) for the react-hook-form field `name`. */
export default function FormSelectField({ control, name, label, placeholder, options }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <>
      <SelectButton
        label={label}
        icon={selectedOption?.icon}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        actions={options.map(({ value, ...action }) => ({
          ...action,
          isSelected: value === field.value,
          onPress: () => field.onChange(value),
        }))}
      />
    </>
  );
}
