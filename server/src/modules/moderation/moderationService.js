export function createModerationService() {
  return {};
}
