export function createPushTokenService() {
  return {};
}
