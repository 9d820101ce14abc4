const DETACHED_FIELDS = { status: 'detached', ownerType: null, ownerId: null, position: null };

export async function insertPhoto(database, fields) {
  const [row] = await database('photos').insert(fields).returning('*');
  return row;
}

export function findPhoto(database, photoId) {
  return database('photos').where({ id: photoId }).first();
}

/** Returns the row, or undefined when it is neither an upload of `userId` nor on this owner. */
export async function attachPhoto(database, photoId, { ownerType, ownerId, userId, position }) {
  const [row] = await database('photos')
    .where({ id: photoId })
    .where((query) => query.where({ status: 'uploaded', userId }).orWhere({ ownerType, ownerId }))
    .update({ status: 'attached', ownerType, ownerId, position })
    .returning('*');
  return row;
}

export async function detachOwnerPhotos(database, ownerType, ownerIds, retainedPhotoIds = []) {
  await database('photos')
    .where({ ownerType })
    .whereRaw('owner_id = any(?)', [ownerIds])
    .whereNotIn('id', retainedPhotoIds)
    .update(DETACHED_FIELDS);
}

export async function detachUploadsBefore(database, cutoffTime) {
  await database('photos')
    .where({ status: 'uploaded' })
    .where('createdAt', '<', cutoffTime)
    .update(DETACHED_FIELDS);
}

export function listDetachedPhotoIds(database) {
  return database('photos').where({ status: 'detached' }).pluck('id');
}

export async function deletePhoto(database, photoId) {
  await database('photos').where({ id: photoId }).delete();
}
