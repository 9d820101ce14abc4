export async function seedChatMessages() {}
