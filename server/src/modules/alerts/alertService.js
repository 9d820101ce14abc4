export function createAlertService() {
  return {};
}
