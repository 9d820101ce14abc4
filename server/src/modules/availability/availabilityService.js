export function createAvailabilityService() {
  return {};
}
