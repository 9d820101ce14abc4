import { Controller } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`, whose value is a string. */
export default function FormTextField({ control, name, ...fieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
