import { map, pick } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';
import * as correctionQueries from './correctionQueries.js';
import { createCorrectionReview } from './correctionReview.js';

const CORRECTION_FIELDS = [
  'id',
  'field',
  'text',
  'status',
  'reviewNote',
  'reviewedAt',
  'createdAt',
];

export function createCorrectionService(services) {
  const { database, clock, userService, campsiteService, photoService } = services;
  const applyReview = createCorrectionReview(services);

  async function toCorrections(rows) {
    const [authorsById, campsitesById, photosByOwnerId] = await Promise.all([
      userService.getAuthorsById(map(rows, 'userId')),
      campsiteService.getCampsitesById(map(rows, 'campsiteId')),
      photoService.getPhotosByOwnerId('correction', map(rows, 'id')),
    ]);
    return rows.map((row) => ({
      ...pick(row, CORRECTION_FIELDS),
      author: authorsById.get(row.userId) ?? null,
      campsite: campsitesById.get(row.campsiteId),
      photos: photosByOwnerId.get(row.id),
    }));
  }

  async function toCorrection(row) {
    const [correction] = await toCorrections([row]);
    return correction;
  }

  async function getCorrectionRow(correctionId) {
    const row = await correctionQueries.findCorrection(database, { id: correctionId });
    if (!row) throw new ApiError('not_found', `No correction has id ${correctionId}`);
    return row;
  }

  async function getPage({ cursor, limit }, listRows) {
    const rows = await listRows({ sortKey: decodeCursor(cursor, ['integer']), limit: limit + 1 });
    const page = createPage(rows, limit, (row) => [row.sequenceNumber]);
    return { ...page, items: await toCorrections(page.items) };
  }

  async function findOrInsertCorrection(transaction, userId, input) {
    const { clientCorrectionId, campsiteId, field, text, photoIds = [] } = input;
    const row = await correctionQueries.insertCorrection(transaction, {
      userId,
      clientCorrectionId,
      campsiteId,
      field,
      text: normalizeRequiredText('text', text),
      createdAt: clock.getCurrentTime(),
    });
    if (!row) return correctionQueries.findCorrection(transaction, { userId, clientCorrectionId });

    const attachment = { ownerType: 'correction', ownerId: row.id, userId, photoIds };
    await photoService.setAttachedPhotos(transaction, attachment);
    return row;
  }

  return {
    async createCorrection(userId, input) {
      await campsiteService.getCampsite(input.campsiteId);
      const row = await database.transaction((transaction) =>
        findOrInsertCorrection(transaction, userId, input),
      );
      return toCorrection(row);
    },

    async getCorrection(correctionId) {
      return toCorrection(await getCorrectionRow(correctionId));
    },

    listUserCorrections(userId, pageParameters) {
      return getPage(pageParameters, (range) =>
        correctionQueries.listUserCorrections(database, userId, range),
      );
    },

    listPendingCorrections(pageParameters) {
      return getPage(pageParameters, (range) =>
        correctionQueries.listPendingCorrections(database, range),
      );
    },

    countPendingCorrections() {
      return correctionQueries.countPendingCorrections(database);
    },

    async reviewCorrection(moderatorId, correctionId, review) {
      await applyReview(moderatorId, await getCorrectionRow(correctionId), review);
    },
  };
}
