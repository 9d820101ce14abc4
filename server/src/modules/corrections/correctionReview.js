import { ApiError } from '../../errors.js';
import { toPhoto } from '../photos/photoResources.js';
import * as correctionQueries from './correctionQueries.js';

/** Returns `applyReview`, which commits the outcome, the campsite changes and the inbox item together. */
export function createCorrectionReview(services) {
  const { database, clock, photoService, inboxService } = services;
  const { campsiteEditorService, moderationService } = services;

  /** Replaces the correction's photos in `photoUrls` with copies, since a photo has one owner. */
  function copySuggestedPhotos(moderatorId, correction, photoUrls) {
    const suggestedPhotos = correction.photos.map(toPhoto);
    return Promise.all(
      photoUrls.map(async (url) => {
        const suggestedPhoto = suggestedPhotos.find((photo) => photo.url === url);
        if (!suggestedPhoto) return url;
        const copiedPhoto = await photoService.copyPhoto(suggestedPhoto.id, moderatorId);
        return copiedPhoto.url;
      }),
    );
  }

  async function storeOutcome(transaction, correction, { status, reviewNote }) {
    const { id, userId, campsiteId, field } = correction;
    const wasPending = await correctionQueries.updatePendingCorrection(transaction, id, {
      status,
      reviewNote: reviewNote?.trim() || null,
      reviewedAt: clock.getCurrentTime(),
    });
    if (!wasPending) throw new ApiError('already_reviewed', `Correction ${id} is not pending`);
    if (userId === null) return;
    await inboxService.addInboxItem(transaction, {
      userId,
      kind: 'correction',
      campsiteId,
      details: { field, status },
    });
  }

  return async function applyReview(moderatorId, correction, review) {
    const isAccepted = review.status === 'accepted';
    if (review.changes && !isAccepted) {
      throw new ApiError('invalid_request', 'changes requires status accepted, received rejected');
    }
    const changes = { ...review.changes };
    if (changes.photos) {
      changes.photos = await copySuggestedPhotos(moderatorId, correction, changes.photos);
    }

    const { userId, campsiteId } = correction;
    await database.transaction(async (transaction) => {
      await storeOutcome(transaction, correction, review);
      if (review.changes) {
        await campsiteEditorService.applyChanges(transaction, moderatorId, campsiteId, changes);
      }
      await moderationService.recordAction(transaction, {
        kind: isAccepted ? 'acceptCorrection' : 'rejectCorrection',
        moderatorId,
        userId,
        campsiteId,
        changedFields: Object.keys(changes),
      });
    });
    await photoService.deleteDetachedPhotos();
  };
}
