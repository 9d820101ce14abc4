import { isEqual, pick } from 'lodash-es';
import * as campsiteQueries from './campsiteQueries.js';
import { convertGoCampingRecord } from './goCampingRecord.js';
import { createSearchColumns } from './searchText.js';

/** Of several records with one contentId, the last is used. */
function convertRecords(records) {
  const fieldsBySourceId = new Map();
  const skippedRecords = [];
  for (const record of records) {
    const { fields, skipReason } = convertGoCampingRecord(record);
    const { sourceId, name } = fields;
    if (skipReason) {
      skippedRecords.push({ sourceId, name, reason: skipReason });
      continue;
    }
    if (fieldsBySourceId.has(sourceId)) {
      skippedRecords.push({ sourceId, name, reason: 'duplicate contentId' });
    }
    fieldsBySourceId.set(sourceId, fields);
  }
  return { fieldsBySourceId, skippedRecords };
}

/** Returns `importedFields` with the row's edited fields kept, or null when the row equals that. */
function mergeImportedFields(row, importedFields) {
  const currentFields = pick(row, Object.keys(importedFields));
  const mergedFields = { ...importedFields, ...pick(currentFields, row.editedFields) };
  return isEqual(mergedFields, currentFields) ? null : mergedFields;
}

/** Adds and updates campsites by contentId. Campsites that `records` lacks are left as they are. */
export async function importGoCampingRecords(transaction, records, updatedAt) {
  const { fieldsBySourceId, skippedRecords } = convertRecords(records);
  const sourceIds = [...fieldsBySourceId.keys()];
  const existingRows = await campsiteQueries.lockCampsitesBySourceIds(transaction, sourceIds);
  const existingSourceIds = new Set(existingRows.map((row) => row.sourceId));

  const additions = [...fieldsBySourceId.values()].filter(
    (fields) => !existingSourceIds.has(fields.sourceId),
  );
  const updates = existingRows
    .map((row) => mergeImportedFields(row, fieldsBySourceId.get(row.sourceId)))
    .filter(Boolean);
  await campsiteQueries.upsertImportedCampsites(
    transaction,
    [...additions, ...updates].map((fields) => ({
      ...fields,
      ...createSearchColumns(fields),
      updatedAt,
    })),
  );

  return {
    addedCount: additions.length,
    updatedCount: updates.length,
    unchangedCount: existingRows.length - updates.length,
    skippedRecords,
  };
}
