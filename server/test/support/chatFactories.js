import { testServer } from './testServer.js';

/** Returns a stored ChatMessage. The rate limit does not apply. */
export function createTestMessage({ campsiteId, member, text = 'Firewood is back.', replyToId }) {
  return testServer.chatService.createMessage({ campsiteId, userId: member.id, text, replyToId });
}
