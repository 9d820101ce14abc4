import { requestAsGuest, testServer } from './testServer.js';

/** Returns a stored ChatMessage, as the API serializes it. The rate limit does not apply. */
export async function createTestMessage({
  campsiteId,
  member,
  text = 'Firewood is back.',
  replyToId,
}) {
  const fields = { campsiteId, userId: member.id, text, replyToId };
  const message = await testServer.chatService.createMessage(fields);
  return { ...message, sentAt: message.sentAt.toJSON() };
}

/** Returns the items of one history page, as a guest sees them. */
export async function listTestMessages(campsiteId, query) {
  const response = await requestAsGuest().get(`/campsites/${campsiteId}/messages`).query(query);
  return response.body.items;
}
