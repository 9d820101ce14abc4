import { useSelector, useStore } from 'react-redux';
import { selectMember } from '../store/currentUserSlice';
import { draftCleared, draftSaved, selectDraft } from '../store/draftsSlice';

const EMPTY_DRAFT = { text: '', replyToId: null };

function getDraftKey(campsiteId) {
  return `chat:${campsiteId}`;
}

function selectChatDraft(state, campsiteId) {
  return selectDraft(state, selectMember(state)?.id, getDraftKey(campsiteId)) ?? EMPTY_DRAFT;
}

/** Returns the room's `{ text, replyToId }`, and re-renders the caller on each keystroke. */
export function useChatDraft(campsiteId) {
  return useSelector((state) => selectChatDraft(state, campsiteId));
}

/**
 * Returns `updateDraft(changes)`, which does not re-render the caller. It reads the member when it
 * runs, so a guest's action can resume after sign-in.
 */
export function useUpdateChatDraft(campsiteId) {
  const { dispatch, getState } = useStore();

  return function updateDraft(changes) {
    const value = { ...selectChatDraft(getState(), campsiteId), ...changes };
    const draftId = { userId: selectMember(getState()).id, draftKey: getDraftKey(campsiteId) };
    const isEmpty = value.text === '' && value.replyToId === null;
    dispatch(isEmpty ? draftCleared(draftId) : draftSaved({ ...draftId, value }));
  };
}
