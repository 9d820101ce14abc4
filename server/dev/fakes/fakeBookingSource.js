export function createFakeBookingSource() {
  return {};
}
