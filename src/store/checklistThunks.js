import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { normalizeItems } from '../utils/checklistItems';
import { getLeadingOrder } from '../utils/checklists';
import { createId } from '../utils/ids';
import {
  checklistEdited,
  selectChecklist,
  selectChecklistOwnerId,
  selectChecklists,
  syncFinished,
  syncRequested,
} from './checklistsSlice';
import { selectMember } from './currentUserSlice';
import { sessionEnded } from './sessionSlice';

/** Returns the next version of `checklist`. All edits between two syncs share one pendingChange. */
function applyEdit(checklist, changes) {
  return {
    ...checklist,
    ...changes,
    items: normalizeItems(changes.items ?? checklist.items),
    updatedAt: new Date().toISOString(),
    version: checklist.version + 1,
    pendingChange: checklist.pendingChange ?? {
      changeId: createId(),
      baseVersion: checklist.version,
    },
  };
}

/** Returns a checklist that is not stored yet and sorts before `existingChecklists`. */
export function createChecklist({ title, items }, existingChecklists) {
  const order = getLeadingOrder(existingChecklists, Date.now());
  return applyEdit({ id: createId(), version: 0 }, { title, items, order });
}

/** Dispatching it returns the new checklist. */
export function addChecklist(content) {
  return (dispatch, getState) => {
    const checklist = createChecklist(content, selectChecklists(getState()));
    dispatch(checklistEdited({ ownerId: selectChecklistOwnerId(getState()), checklist }));
    return checklist;
  };
}

/** Applies `getChanges(checklist)` to the current version, unless the checklist is gone. */
export function editChecklist(checklistId, getChanges) {
  return (dispatch, getState) => {
    const currentChecklist = selectChecklist(getState(), checklistId);
    if (!currentChecklist) return;
    const checklist = applyEdit(currentChecklist, getChanges(currentChecklist));
    dispatch(checklistEdited({ ownerId: selectChecklistOwnerId(getState()), checklist }));
  };
}

/** The deletion is an edit, which stays stored until it has synced. */
export function deleteChecklist(checklistId) {
  return editChecklist(checklistId, () => ({ isDeleted: true, items: [] }));
}

/** Dispatching it starts a member's sync, and returns a promise for its end. */
export function refreshChecklists() {
  return async (dispatch, getState) => {
    const member = selectMember(getState());
    if (!member) return;
    dispatch(syncRequested({ ownerId: member.id }));
    await new Promise((resolve) => {
      function effect(_action, listenerApi) {
        listenerApi.unsubscribe();
        resolve();
      }
      dispatch(addListener({ matcher: isAnyOf(syncFinished, sessionEnded), effect }));
    });
  };
}
