import { createSelector, createSlice } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { selectMember } from './currentUserSlice';
import { sessionEnded } from './sessionSlice';

/** The owner of the checklists that are made while nobody is signed in. */
const GUEST_OWNER_ID = 'device';

const EMPTY_OWNER_STATE = { checklistsById: {}, conflicts: [], hasSynced: false, syncError: null };

function getOwnerState(state, ownerId) {
  state[ownerId] ??= { ...EMPTY_OWNER_STATE, checklistsById: {}, conflicts: [] };
  return state[ownerId];
}

function pickUnsynced(checklistsById) {
  return pickBy(checklistsById, (checklist) => checklist.pendingChange);
}

/**
 * One state per owner id. A checklist has `pendingChange` until the server has all of its edits,
 * and until then nothing but account deletion removes it. See docs/checklists.md.
 */
export const checklistsSlice = createSlice({
  name: 'checklists',
  initialState: {},
  reducers: {
    checklistEdited(state, { payload: { ownerId, checklist } }) {
      getOwnerState(state, ownerId).checklistsById[checklist.id] = checklist;
    },
    guestChecklistsMigrated(state, { payload: { ownerId } }) {
      const { checklistsById } = getOwnerState(state, ownerId);
      Object.assign(checklistsById, state[GUEST_OWNER_ID]?.checklistsById);
      delete state[GUEST_OWNER_ID];
    },
    changeAccepted(state, { payload: { ownerId, checklistId, version } }) {
      const checklist = state[ownerId].checklistsById[checklistId];
      if (checklist.version === version) delete checklist.pendingChange;
    },
    /** `copy` holds the rejected edits under a new id. A rejected deletion has none. */
    changeConflicted(state, { payload: { ownerId, checklistId, copy } }) {
      const { checklistsById, conflicts } = state[ownerId];
      conflicts.push({ checklistId, title: checklistsById[checklistId].title, copyId: copy?.id });
      if (copy) checklistsById[copy.id] = copy;
      // The download that follows brings the other phone's version, unless it was deleted there.
      delete checklistsById[checklistId];
    },
    conflictDismissed(state, { payload: { ownerId, checklistId } }) {
      const ownerState = state[ownerId];
      ownerState.conflicts = ownerState.conflicts.filter(
        (conflict) => conflict.checklistId !== checklistId,
      );
    },
    checklistsDownloaded(state, { payload: { ownerId, checklists } }) {
      const ownerState = state[ownerId];
      ownerState.hasSynced = true;
      ownerState.checklistsById = {
        ...keyBy(checklists, 'id'),
        ...pickUnsynced(ownerState.checklistsById),
      };
    },
    syncRequested(state, { payload: { ownerId } }) {
      getOwnerState(state, ownerId).syncError = null;
    },
    syncFinished(state, { payload: { ownerId, error } }) {
      state[ownerId].syncError = error;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state, { payload: { reason, userId } }) => {
      if (reason === 'accountDeleted') {
        delete state[userId];
      } else if (state[userId]) {
        const checklistsById = pickUnsynced(state[userId].checklistsById);
        Object.assign(state[userId], { checklistsById, hasSynced: false, syncError: null });
      }
    }),
});

export const {
  changeAccepted,
  changeConflicted,
  checklistEdited,
  checklistsDownloaded,
  conflictDismissed,
  guestChecklistsMigrated,
  syncFinished,
  syncRequested,
} = checklistsSlice.actions;

export function selectChecklistOwnerId(state) {
  return selectMember(state)?.id ?? GUEST_OWNER_ID;
}

/** Every selector reads through this one, so no screen sees another owner's checklists. */
export function selectChecklistOwnerState(state) {
  return state.checklists[selectChecklistOwnerId(state)] ?? EMPTY_OWNER_STATE;
}

export const selectChecklists = createSelector(
  [(state) => selectChecklistOwnerState(state).checklistsById],
  (checklistsById) =>
    sortBy(checklistsById, ['order', 'id']).filter((checklist) => !checklist.isDeleted),
);

export function selectChecklist(state, checklistId) {
  return selectChecklists(state).find((checklist) => checklist.id === checklistId);
}

export function selectUnsyncedChecklists(state) {
  return Object.values(pickUnsynced(selectChecklistOwnerState(state).checklistsById));
}

export function selectUnsyncedChecklistCount(state) {
  return selectUnsyncedChecklists(state).length;
}
