import { requireModerator } from '../../middleware/authentication.js';

export function addBookingFeedRoutes(router, { bookingFeedService }) {
  router.get('/campsites/:id/booking-feeds', requireModerator, async (request, response) => {
    response.json({ items: await bookingFeedService.listFeeds(request.params.id) });
  });

  router.put('/campsites/:id/booking-feeds', requireModerator, async (request, response) => {
    const items = await bookingFeedService.replaceFeeds(
      request.params.id,
      request.body.items,
      request.user.id,
    );
    response.json({ items });
  });
}
