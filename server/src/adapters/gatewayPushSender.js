export function createGatewayPushSender() {
  return {};
}
