import { map } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { normalizeRequiredText } from '../../utils/text.js';
import { toPhoto } from '../photos/photoResources.js';
import * as correctionQueries from './correctionQueries.js';
import { createCorrectionReview } from './correctionReview.js';

export function createCorrectionService(services) {
  const { database, clock, campsiteService, photoService } = services;
  const applyReview = createCorrectionReview(services);

  async function toCorrections(rows) {
    const campsitesById = await campsiteService.getCampsitesById(map(rows, 'campsiteId'));
    return rows.map((row) => ({
      id: row.id,
      field: row.field,
      text: row.text,
      status: row.status,
      reviewNote: row.reviewNote,
      reviewedAt: row.reviewedAt,
      createdAt: row.createdAt,
      author: row.author,
      campsite: campsitesById.get(row.campsiteId),
      photos: row.photos.map(toPhoto),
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
    const id = await correctionQueries.insertCorrection(transaction, {
      userId,
      clientCorrectionId,
      campsiteId,
      field,
      text: normalizeRequiredText('text', text),
      createdAt: clock.getCurrentTime(),
    });
    if (!id) return correctionQueries.findCorrection(transaction, { userId, clientCorrectionId });

    const attachment = { ownerType: 'correction', ownerId: id, userId, photoIds };
    await photoService.setAttachedPhotos(transaction, attachment);
    return correctionQueries.findCorrection(transaction, { id });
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
