import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { draftCleared, draftSaved, selectDraft } from '../store/draftsSlice';
import { useMember } from './useMember';

/**
 * Reads and writes the member's stored draft under `draftKey`. Saving does not re-render the caller.
 * The store freezes a saved value, so pass a copy of any object that a form keeps mutating.
 */
export function useDraft(draftKey) {
  const store = useStore();
  const userId = useMember()?.id;

  return useMemo(
    () => ({
      getDraft: () => selectDraft(store.getState(), userId, draftKey),
      saveDraft(value) {
        if (userId) store.dispatch(draftSaved({ userId, draftKey, value }));
      },
      clearDraft() {
        store.dispatch(draftCleared({ userId, draftKey }));
      },
    }),
    [store, userId, draftKey],
  );
}
