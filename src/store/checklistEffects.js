import { isAnyOf } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { checklistsApi } from '../services/checklistsApi';
import { createCopyTitle } from '../utils/checklists';
import {
  changeAccepted,
  changeConflicted,
  checklistEdited,
  checklistsDownloaded,
  guestChecklistsMigrated,
  selectChecklistOwnerState,
  selectChecklists,
  selectUnsyncedChecklistCount,
  selectUnsyncedChecklists,
  syncFinished,
  syncRequested,
} from './checklistsSlice';
import { createChecklist } from './checklistThunks';
import { selectMember } from './currentUserSlice';
import { connectivityChanged, foregroundChanged, selectIsOnline } from './deviceSlice';
import { selectToken } from './sessionSlice';

const EDIT_DEBOUNCE_MS = 1000;
const RETRY_INTERVAL_MS = 30_000;

const { deleteChecklist, listChecklists, saveChecklist } = checklistsApi.endpoints;
const isSyncTrigger = isAnyOf(
  checklistEdited,
  connectivityChanged,
  foregroundChanged,
  syncRequested,
);

/** At launch the member is restored before the token, without which no request can be sent. */
function selectAuthenticatedMemberId(state) {
  return selectToken(state) ? selectMember(state)?.id : undefined;
}

/** Resolves to `{ data }` or `{ error }`. Throws, and so ends the sync, once it is cancelled. */
function sendRequest({ dispatch, pause }, endpoint, argument) {
  return pause(dispatch(endpoint.initiate(argument, { track: false })));
}

/** Moves the current edits of a checklist to a copy, and returns it. A deletion has no copy. */
function resolveConflict({ dispatch, getState }, ownerId, checklistId) {
  const { checklistsById } = selectChecklistOwnerState(getState());
  const { title, items, isDeleted } = checklistsById[checklistId];
  const content = { title: createCopyTitle(title), items };
  const copy = isDeleted ? null : createChecklist(content, selectChecklists(getState()));
  dispatch(changeConflicted({ ownerId, checklistId, copy }));
  return copy;
}

/** Resolves to the request's error, or to null when the change was accepted or kept as a copy. */
async function uploadChange(listenerApi, ownerId, checklist) {
  const { id: checklistId, version, isDeleted } = checklist;
  const endpoint = isDeleted ? deleteChecklist : saveChecklist;
  const { error } = await sendRequest(listenerApi, endpoint, checklist);
  if (error?.code === 'version_conflict') {
    const copy = resolveConflict(listenerApi, ownerId, checklistId);
    return copy && uploadChange(listenerApi, ownerId, copy);
  }
  if (error) return error;
  listenerApi.dispatch(changeAccepted({ ownerId, checklistId, version }));
  return null;
}

/** Uploads each pending change, then downloads the account. Resolves to an error or null. */
async function syncChecklists(listenerApi, ownerId) {
  const unsyncedChecklists = selectUnsyncedChecklists(listenerApi.getState());
  let uploadError = null;
  // Deletions go first, because they make room under the account's checklist limit.
  for (const checklist of sortBy(unsyncedChecklists, ({ isDeleted }) => !isDeleted)) {
    uploadError = (await uploadChange(listenerApi, ownerId, checklist)) ?? uploadError;
    if (uploadError?.code === 'network_error') return uploadError;
  }

  const { data, error } = await sendRequest(listenerApi, listChecklists);
  if (data) listenerApi.dispatch(checklistsDownloaded({ ownerId, checklists: data.items }));
  return error ?? uploadError;
}

/**
 * Each trigger cancels the running sync and starts another. A response is therefore applied only
 * if no checklist was edited and the member did not change since the sync began.
 */
export function startChecklistEffects(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) ||
      selectAuthenticatedMemberId(state) !== selectAuthenticatedMemberId(previousState),

    async effect(action, listenerApi) {
      const { cancelActiveListeners, delay, dispatch, getState } = listenerApi;
      cancelActiveListeners();
      const ownerId = selectAuthenticatedMemberId(getState());
      if (!ownerId) return;

      dispatch(guestChecklistsMigrated({ ownerId }));
      if (checklistEdited.match(action)) await delay(EDIT_DEBOUNCE_MS);
      do {
        dispatch(syncFinished({ ownerId, error: await syncChecklists(listenerApi, ownerId) }));
        await delay(RETRY_INTERVAL_MS);
      } while (selectIsOnline(getState()) && selectUnsyncedChecklistCount(getState()) > 0);
    },
  });
}
