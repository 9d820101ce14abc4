import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAuthentication } from './middleware/authentication.js';
import { disableCaching } from './middleware/cacheControl.js';
import { createContractValidation } from './middleware/contractValidation.js';
import { handleError } from './middleware/errorHandling.js';
import { createRequestLogging } from './middleware/requestLogging.js';
import { parseRequest } from './middleware/requestParsing.js';
import { createWriteRateLimit } from './middleware/writeRateLimit.js';
import { createAccountDeletionRouter } from './modules/accountDeletion/accountDeletionRoutes.js';
import { createAlertRouter } from './modules/alerts/alertRoutes.js';
import { createAuthRouter } from './modules/auth/authRoutes.js';
import { createAvailabilityRouter } from './modules/availability/availabilityRoutes.js';
import { createBlockRouter } from './modules/blocks/blockRoutes.js';
import { createBookingFeedRouter } from './modules/bookingFeeds/bookingFeedRoutes.js';
import { createBookmarkRouter } from './modules/bookmarks/bookmarkRoutes.js';
import { createCampsiteEditorRouter } from './modules/campsiteEditor/campsiteEditorRoutes.js';
import { createCampsiteRouter } from './modules/campsites/campsiteRoutes.js';
import { createChatRouter } from './modules/chat/chatRoutes.js';
import { createChecklistRouter } from './modules/checklists/checklistRoutes.js';
import { createCommentRouter } from './modules/comments/commentRoutes.js';
import { createCorrectionRouter } from './modules/corrections/correctionRoutes.js';
import { createInboxRouter } from './modules/inbox/inboxRoutes.js';
import { createModerationRouter } from './modules/moderation/moderationRoutes.js';
import { createPhotoRouter } from './modules/photos/photoRoutes.js';
import { createPostRouter } from './modules/posts/postRoutes.js';
import { createPushTokenRouter } from './modules/pushTokens/pushTokenRoutes.js';
import { createReportRouter } from './modules/reports/reportRoutes.js';
import { createSystemRouter } from './modules/system/systemRoutes.js';
import { createUserRouter } from './modules/users/userRoutes.js';
import { createWeatherRouter } from './modules/weather/weatherRoutes.js';
import { createWeatherMapRouter } from './modules/weatherMap/weatherMapRoutes.js';

/**
 * Creates the REST API. An entry point can pass `createExtraRouter` for routes outside the
 * contract, and a `contractValidation` that also validates responses.
 */
export function createApp(services) {
  const { config, createExtraRouter, contractValidation = createContractValidation() } = services;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // Express would hash every body. The routes that support revalidation set their own ETag.
  app.disable('etag');

  app.use(createRequestLogging(services));
  if (createExtraRouter) app.use(createExtraRouter(services));
  // Photos and tiles are public, so any origin may embed them.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use(disableCaching);
  app.use(createAuthentication(services));
  app.use(createWriteRateLimit(services));
  app.use(parseRequest);
  app.use(contractValidation);

  app.use(createSystemRouter(services));
  app.use(createUserRouter(services));
  app.use(createAuthRouter(services));
  app.use(createPhotoRouter(services));
  app.use(createBlockRouter(services));
  app.use(createCampsiteRouter(services));
  app.use(createBookmarkRouter(services));
  app.use(createChecklistRouter(services));
  app.use(createWeatherRouter(services));
  app.use(createWeatherMapRouter(services));
  app.use(createInboxRouter(services));
  app.use(createPushTokenRouter(services));
  app.use(createBookingFeedRouter(services));
  app.use(createAvailabilityRouter(services));
  app.use(createAlertRouter(services));
  app.use(createChatRouter(services));
  app.use(createPostRouter(services));
  app.use(createCommentRouter(services));
  app.use(createReportRouter(services));
  app.use(createModerationRouter(services));
  app.use(createCampsiteEditorRouter(services));
  app.use(createCorrectionRouter(services));
  app.use(createAccountDeletionRouter(services));

  app.use(handleError);
  return app;
}
