import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useUpdateCurrentUserMutation } from '../services/sessionApi';
import { getErrorMessage } from '../utils/errorMessages';

const isNicknameError = (error) => error?.code === 'nickname_taken';

/** A form that saves its values to the current user. A taken nickname becomes that field's error. */
export function useProfileForm({ schema, defaultValues, onSaved }) {
  const [updateCurrentUser, { error, isLoading }] = useUpdateCurrentUserMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues,
    resolver: yupResolver(schema),
  });

  async function saveProfile(changes) {
    const result = await updateCurrentUser(changes);
    if (result.data) onSaved?.();
    if (isNicknameError(result.error)) {
      setError('nickname', { message: getErrorMessage(result.error) }, { shouldFocus: true });
    }
  }

  return {
    control,
    submitForm: handleSubmit(saveProfile),
    isSaving: isLoading,
    formError: isNicknameError(error) ? undefined : error,
  };
}
