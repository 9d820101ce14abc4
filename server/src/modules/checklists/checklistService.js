export function createChecklistService() {
  return {};
}
