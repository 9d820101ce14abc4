import { seedCampsites } from './seedCampsites.js';
import { seedChatMessages } from './seedChatMessages.js';
import { seedPosts } from './seedPosts.js';
import { seedReviewQueues } from './seedReviewQueues.js';

/** Adds the sample content to a database without campsites, and brings the weather grid up to date. */
export async function seedDatabase(services) {
  const existingCampsite = await services.database('campsites').first('id');
  if (!existingCampsite) {
    const campsites = await seedCampsites(services);
    await seedChatMessages(services, campsites);
    // The board lists posts in insertion order, and the reported ones belong at its end.
    await seedReviewQueues(services, campsites);
    await seedPosts(services, campsites);
  }
  await services.weatherMapService.refreshGrid();
}
