import { acquireTransactionLock } from '../../database/locks.js';
import { ApiError } from '../../errors.js';
import * as checklistQueries from './checklistQueries.js';
import { assertNoConflict, assertValidUpload } from './checklistRules.js';

const MAX_CHECKLIST_COUNT = 30;

export function createChecklistService({ database, clock }) {
  /** Returns the owner's stored versions, which no other request can change until the commit. */
  async function lockChecklistVersions(transaction, ownerId) {
    await acquireTransactionLock(transaction, `checklists:${ownerId}`);
    return checklistQueries.listChecklistVersions(transaction, ownerId);
  }

  return {
    listChecklists(ownerId) {
      return checklistQueries.listChecklists(database, ownerId);
    },

    async saveChecklist(ownerId, checklistId, upload) {
      assertValidUpload(upload);
      const { baseVersion, ...fields } = upload;

      await database.transaction(async (transaction) => {
        const storedRows = await lockChecklistVersions(transaction, ownerId);
        const storedRow = storedRows.find((row) => row.id === checklistId);
        assertNoConflict(storedRow, upload);
        // A repeated or delayed request must not overwrite a later upload of the same change.
        if (storedRow && storedRow.version >= upload.version) return;

        if (!storedRow && storedRows.length >= MAX_CHECKLIST_COUNT) {
          throw new ApiError(
            'checklist_limit_reached',
            `A user can have at most ${MAX_CHECKLIST_COUNT} checklists`,
          );
        }
        await checklistQueries.upsertChecklist(transaction, {
          ...fields,
          ownerId,
          id: checklistId,
          updatedAt: clock.getCurrentTime(),
        });
      });
    },

    /** @param {{ baseVersion: number, changeId: string }} change */
    async deleteChecklist(ownerId, checklistId, change) {
      await database.transaction(async (transaction) => {
        const storedRows = await lockChecklistVersions(transaction, ownerId);
        const storedRow = storedRows.find((row) => row.id === checklistId);
        if (!storedRow) return;
        assertNoConflict(storedRow, change);
        await checklistQueries.deleteChecklist(transaction, ownerId, checklistId);
      });
    },
  };
}
