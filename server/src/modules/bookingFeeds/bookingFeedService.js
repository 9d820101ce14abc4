export function createBookingFeedService() {
  return {};
}
