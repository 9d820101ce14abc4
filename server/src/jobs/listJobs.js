import { createAccountDeletionJobs } from '../modules/accountDeletion/accountDeletionJobs.js';
import { createAlertJobs } from '../modules/alerts/alertJobs.js';
import { createAuthJobs } from '../modules/auth/authJobs.js';
import { createInboxJobs } from '../modules/inbox/inboxJobs.js';
import { createPhotoJobs } from '../modules/photos/photoJobs.js';
import { createSystemJobs } from '../modules/system/systemJobs.js';
import { createWeatherJobs } from '../modules/weather/weatherJobs.js';
import { createWeatherMapJobs } from '../modules/weatherMap/weatherMapJobs.js';

/** @returns {import('./worker.js').Job[]} */
export function listJobs(services) {
  return [
    ...createAccountDeletionJobs(services),
    ...createAlertJobs(services),
    ...createAuthJobs(services),
    ...createInboxJobs(services),
    ...createPhotoJobs(services),
    ...createSystemJobs(services),
    ...createWeatherJobs(services),
    ...createWeatherMapJobs(services),
  ];
}
