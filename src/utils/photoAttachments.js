import { differenceInDays } from 'date-fns/differenceInDays';
import pick from 'lodash/pick';
import { createId } from './ids';

/** The server deletes an unattached upload after 7 days. */
const MAX_UPLOAD_AGE_DAYS = 6;

/**
 * @typedef {object} PhotoAttachment Plain JSON, so that a draft can store it.
 * @property {string} key
 * @property {object} [asset] The picked file. Absent for a photo that was attached earlier.
 * @property {import('../services/apiTypes').Photo} [photo] Present once the upload has succeeded.
 * @property {number} [uploadedAt]
 * @property {string} [errorCode] Present when the upload has failed.
 */

/** @returns {PhotoAttachment} */
export function createAssetAttachment(asset) {
  return { key: createId(), asset: pick(asset, 'uri', 'fileName', 'fileSize', 'width', 'height') };
}

/** Returns the attachment for a Photo of the record that is being edited. */
export function createPhotoAttachment(photo) {
  return { key: photo.id, photo };
}

export function isAwaitingUpload({ photo, errorCode }) {
  return !photo && !errorCode;
}

export function resetUpload({ key, asset }) {
  return { key, asset };
}

/** Queues a draft's attachment again when its upload failed or is about to be deleted. */
export function restoreAttachment(attachment, currentTime) {
  const { errorCode, uploadedAt } = attachment;
  const isExpiring = uploadedAt && differenceInDays(currentTime, uploadedAt) >= MAX_UPLOAD_AGE_DAYS;
  return errorCode || isExpiring ? resetUpload(attachment) : attachment;
}
