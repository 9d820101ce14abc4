import { createAccountDeletionService } from './modules/accountDeletion/accountDeletionService.js';
import { createAlertService } from './modules/alerts/alertService.js';
import { createAuthService } from './modules/auth/authService.js';
import { createAvailabilityService } from './modules/availability/availabilityService.js';
import { createBlockService } from './modules/blocks/blockService.js';
import { createBookingFeedService } from './modules/bookingFeeds/bookingFeedService.js';
import { createBookmarkService } from './modules/bookmarks/bookmarkService.js';
import { createCampsiteEditorService } from './modules/campsiteEditor/campsiteEditorService.js';
import { createCampsiteService } from './modules/campsites/campsiteService.js';
import { createChatService } from './modules/chat/chatService.js';
import { createChecklistService } from './modules/checklists/checklistService.js';
import { createCommentService } from './modules/comments/commentService.js';
import { createCorrectionService } from './modules/corrections/correctionService.js';
import { createInboxService } from './modules/inbox/inboxService.js';
import { createModerationService } from './modules/moderation/moderationService.js';
import { createPhotoService } from './modules/photos/photoService.js';
import { createPostService } from './modules/posts/postService.js';
import { createPushTokenService } from './modules/pushTokens/pushTokenService.js';
import { createReportService } from './modules/reports/reportService.js';
import { createUserService } from './modules/users/userService.js';
import { createWeatherService } from './modules/weather/weatherService.js';
import { createWeatherMapService } from './modules/weatherMap/weatherMapService.js';

/**
 * Returns `dependencies` (config, logger, database, clock and adapters) with every service added.
 * A service can depend only on those created before it.
 */
export function createServices(dependencies) {
  const services = { ...dependencies };
  services.userService = createUserService(services);
  services.authService = createAuthService(services);
  services.photoService = createPhotoService(services);
  services.blockService = createBlockService(services);
  services.campsiteService = createCampsiteService(services);
  services.bookmarkService = createBookmarkService(services);
  services.checklistService = createChecklistService(services);
  services.weatherService = createWeatherService(services);
  services.weatherMapService = createWeatherMapService(services);
  services.inboxService = createInboxService(services);
  services.pushTokenService = createPushTokenService(services);
  services.availabilityService = createAvailabilityService(services);
  services.alertService = createAlertService(services);
  services.chatService = createChatService(services);
  services.postService = createPostService(services);
  services.commentService = createCommentService(services);
  services.reportService = createReportService(services);
  services.moderationService = createModerationService(services);
  services.bookingFeedService = createBookingFeedService(services);
  services.campsiteEditorService = createCampsiteEditorService(services);
  services.correctionService = createCorrectionService(services);
  services.accountDeletionService = createAccountDeletionService(services);
  return services;
}
