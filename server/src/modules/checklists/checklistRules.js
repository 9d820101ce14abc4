import { uniqBy } from 'lodash-es';
import { ApiError } from '../../errors.js';

/** Checks what the contract cannot express. */
export function assertValidUpload({ items, version, baseVersion }) {
  if (version <= baseVersion) {
    throw new ApiError(
      'invalid_request',
      `version must be greater than baseVersion ${baseVersion}, received ${version}`,
    );
  }
  if (uniqBy(items, 'id').length < items.length) {
    throw new ApiError('invalid_request', 'items must have unique ids');
  }
}

/**
 * Throws unless the device's copy contains everything in `storedRow`, which is undefined when no
 * checklist is stored. It does when its edits began at the stored version, or when the stored
 * version is an earlier upload of the same change, whose response the device never received.
 */
export function assertNoConflict(storedRow, { baseVersion, changeId }) {
  const storedVersion = storedRow?.version ?? 0;
  if (baseVersion === storedVersion || changeId === storedRow?.changeId) return;
  throw new ApiError(
    'version_conflict',
    `baseVersion must be ${storedVersion}, received ${baseVersion}`,
  );
}
