import { randomUUID } from 'node:crypto';
import { compact } from 'lodash-es';
import { normalizeCampsiteFields, parsePhotoId } from './campsiteFieldRules.js';

export function createCampsiteEditorService({
  database,
  campsiteService,
  photoService,
  moderationService,
}) {
  async function attachPhotos(transaction, moderatorId, campsiteId, photoUrls) {
    await photoService.setAttachedPhotos(transaction, {
      ownerType: 'campsite',
      ownerId: campsiteId,
      userId: moderatorId,
      photoIds: compact(photoUrls.map(parsePhotoId)),
    });
  }

  /** Call `photoService.deleteDetachedPhotos()` after the commit to remove replaced photos. */
  async function applyChanges(transaction, moderatorId, campsiteId, requestedChanges) {
    const changes = normalizeCampsiteFields(requestedChanges);
    const campsite = await campsiteService.editCampsite(transaction, campsiteId, changes);
    if (changes.photos) await attachPhotos(transaction, moderatorId, campsiteId, changes.photos);
    return campsite;
  }

  async function editCampsite(moderatorId, campsiteId, changes) {
    const campsite = await database.transaction(async (transaction) => {
      const editedCampsite = await applyChanges(transaction, moderatorId, campsiteId, changes);
      await moderationService.recordAction(transaction, {
        kind: 'editCampsite',
        moderatorId,
        campsiteId,
        changedFields: Object.keys(changes),
      });
      return editedCampsite;
    });
    await photoService.deleteDetachedPhotos();
    return campsite;
  }

  function insertCampsite(moderatorId, campsiteId, fields) {
    return database.transaction(async (transaction) => {
      const campsite = await campsiteService.createCampsite(transaction, {
        ...normalizeCampsiteFields(fields),
        id: campsiteId,
      });
      await attachPhotos(transaction, moderatorId, campsiteId, campsite.photos);
      const action = { kind: 'createCampsite', moderatorId, campsiteId };
      await moderationService.recordAction(transaction, action);
      return campsite;
    });
  }

  return {
    applyChanges,
    editCampsite,

    /** A request that repeats `id`, as after a lost response, updates the same campsite. */
    async createCampsite(moderatorId, { id = randomUUID(), fields }) {
      try {
        return await insertCampsite(moderatorId, id, fields);
      } catch (error) {
        if (error.constraint !== 'campsites_pkey') throw error;
        return editCampsite(moderatorId, id, fields);
      }
    },
  };
}
