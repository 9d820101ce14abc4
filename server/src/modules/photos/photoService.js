import { createPhotoStorage } from '../../adapters/photoStorage.js';
import { ApiError } from '../../errors.js';
import { addDuration } from '../../utils/seoulTime.js';
import { encodePhoto } from './photoEncoding.js';
import * as photoQueries from './photoQueries.js';
import { toPhoto } from './photoResources.js';

/** How long a draft can refer to an upload. */
const UPLOAD_LIFETIME_DAYS = 7;

/**
 * A photo's status moves from `uploaded` to `attached` to `detached`, after which it is deleted.
 * Its row is inserted before its files and deleted after them, so a crash leaves no orphaned file.
 */
export function createPhotoService({ config, database, clock }) {
  const photoStorage = createPhotoStorage(config.photoDirectory);

  async function storePhoto(userId, { width, height, files }) {
    const createdAt = clock.getCurrentTime();
    const row = await photoQueries.insertPhoto(database, { userId, width, height, createdAt });
    await photoStorage.writeFiles(row.id, files);
    return toPhoto(row);
  }

  /** @param {'image' | 'thumbnail'} variant */
  async function getPhotoFile(photoId, variant) {
    const file = await photoStorage.findFile(photoId, variant);
    if (!file) throw new ApiError('not_found', `No photo has id ${photoId}`);
    return file;
  }

  /** Call it after the transaction that detached photos has committed. */
  async function deleteDetachedPhotos() {
    for (const photoId of await photoQueries.listDetachedPhotoIds(database)) {
      await photoStorage.deleteFiles(photoId);
      await photoQueries.deletePhoto(database, photoId);
    }
  }

  return {
    getPhotoFile,
    deleteDetachedPhotos,

    /** Validates and re-encodes `file`, and stores it as an unattached upload of `userId`. */
    async createPhoto(userId, file) {
      return storePhoto(userId, await encodePhoto(file));
    },

    /** Returns a copy of the photo, which is an unattached upload of `userId`. */
    async copyPhoto(photoId, userId) {
      const image = await getPhotoFile(photoId, 'image');
      const thumbnail = await getPhotoFile(photoId, 'thumbnail');
      const { width, height } = await photoQueries.findPhoto(database, photoId);
      return storePhoto(userId, { width, height, files: { image, thumbnail } });
    },

    /**
     * Makes `photoIds` the owner's photos, in that order, and returns them. Each id must be an
     * unattached upload of `userId` or already on this owner. The owner's other photos are detached.
     */
    async setAttachedPhotos(transaction, { ownerType, ownerId, userId, photoIds }) {
      await photoQueries.detachOwnerPhotos(transaction, ownerType, [ownerId], photoIds);
      const photos = [];
      for (const [position, photoId] of photoIds.entries()) {
        const attachment = { ownerType, ownerId, userId, position };
        const row = await photoQueries.attachPhoto(transaction, photoId, attachment);
        if (!row) {
          throw new ApiError(
            'photo_not_available',
            `photoIds must hold unattached uploads of this user, received ${photoId}`,
          );
        }
        photos.push(toPhoto(row));
      }
      return photos;
    },

    async detachPhotos(transaction, ownerType, ownerIds) {
      await photoQueries.detachOwnerPhotos(transaction, ownerType, ownerIds);
    },

    /** Deletes the uploads that were never attached, and any detached photo that remains. */
    async deleteUnusedPhotos() {
      const cutoffTime = addDuration(clock.getCurrentTime(), { days: -UPLOAD_LIFETIME_DAYS });
      await photoQueries.detachUploadsBefore(database, cutoffTime);
      await deleteDetachedPhotos();
    },
  };
}
