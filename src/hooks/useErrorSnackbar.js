import { useCallback } from 'react';
import { useSnackbar } from '../context/SnackbarContext';
import { getErrorMessage } from '../utils/errorMessages';

/** Returns `showError(error)`, which shows a failed request in the camper's words. */
export function useErrorSnackbar() {
  const showSnackbar = useSnackbar();
  return useCallback((error) => showSnackbar(getErrorMessage(error)), [showSnackbar]);
}
