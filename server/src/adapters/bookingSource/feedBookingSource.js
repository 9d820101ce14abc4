export function createFeedBookingSource() {
  return {};
}
