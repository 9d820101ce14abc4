export async function startChatSocketServer() {
  return { async stopChatSocketServer() {} };
}
