import { raw } from 'express';
import { createRateLimiter } from '../../database/rateLimiter.js';
import { ApiError } from '../../errors.js';
import { requireContributor } from '../../middleware/authentication.js';
import { MAX_PHOTO_BYTE_COUNT } from './photoEncoding.js';

const UPLOAD_RATE_LIMIT = { name: 'photo_uploads', limit: 100, windowSeconds: 3600 };

const parseRawBody = raw({ type: 'image/*', limit: MAX_PHOTO_BYTE_COUNT, inflate: false });

/** Sets `request.body` to the uploaded file. */
function readPhotoBody(request, response, next) {
  parseRawBody(request, response, (error) => {
    if (error?.type !== 'entity.too.large') return next(error);
    next(new ApiError('photo_too_large', `The body exceeds ${MAX_PHOTO_BYTE_COUNT} bytes`));
  });
}

export function addPhotoRoutes(router, { photoService, database }) {
  const uploadRateLimiter = createRateLimiter(database, UPLOAD_RATE_LIMIT);

  async function limitUploads(request, _response, next) {
    await uploadRateLimiter.consumePoint(request.user.id);
    next();
  }

  function createDownloadHandler(variant) {
    return async function sendPhotoFile(request, response) {
      const file = await photoService.getPhotoFile(request.params.id, variant);
      response.set('Cache-Control', 'public, max-age=2592000, immutable');
      response.type('image/jpeg').send(file);
    };
  }

  // The guards precede readPhotoBody, so the body of a refused request is never buffered.
  router.post(
    '/photos',
    requireContributor,
    limitUploads,
    readPhotoBody,
    async (request, response) => {
      response.status(201).json(await photoService.createPhoto(request.user.id, request.body));
    },
  );

  router.get('/photos/:id', createDownloadHandler('image'));
  router.get('/photos/:id/thumbnail', createDownloadHandler('thumbnail'));
}
