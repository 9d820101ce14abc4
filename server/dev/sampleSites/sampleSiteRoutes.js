import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import {
  renderBookingPage,
  renderCheckoutPage,
  renderReviewPage,
  renderVideoPage,
} from './samplePages.js';

const PHOTO_DIRECTORY = fileURLToPath(new URL('photos', import.meta.url));

const RENDERERS_BY_PATH = {
  'booking.example/:slug': renderBookingPage,
  'booking.example/:slug/checkout': renderCheckoutPage,
  'reviews.example/:slug': renderReviewPage,
  'videos.example/:slug': renderVideoPage,
};

/** Serves the seed's photos, and the pages that the preview shows for its `.example` links. */
export function createSampleSiteRouter() {
  const router = Router();
  router.use('/sample-sites/photos', express.static(PHOTO_DIRECTORY));

  for (const [path, renderPage] of Object.entries(RENDERERS_BY_PATH)) {
    router.get(`/sample-sites/${path}`, (request, response) => {
      const photoBaseUrl = `${request.protocol}://${request.host}${request.baseUrl}/sample-sites/photos`;
      response.send(renderPage({ slug: request.params.slug, photoBaseUrl }));
    });
  }
  return router;
}
