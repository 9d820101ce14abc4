export function createChatService() {
  return {};
}
