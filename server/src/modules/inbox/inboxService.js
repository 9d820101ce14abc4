export function createInboxService() {
  return {};
}
