import FormTextField from '../common/FormTextField';

export default function FormUrlField(fieldProps) {
  return (
    <FormTextField
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
      {...fieldProps}
    />
  );
}
