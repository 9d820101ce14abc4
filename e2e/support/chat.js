import { on } from 'node:events';
import { WebSocket } from 'ws';

/** A member may send 20 messages in 30 seconds. */
const MESSAGES_PER_MEMBER = 20;

/** Sends `texts` over a socket of the member with `token`. Resolves when all are stored. */
export async function sendChatMessages({ serverUrl, campsiteId, token, texts }) {
  const url = `${serverUrl}/ws/chat?campsiteId=${campsiteId}`;
  const socket = new WebSocket(url, ['pitchlight.v1', `bearer.${token}`]);
  const unsentTexts = [...texts];

  for await (const [data] of on(socket, 'message')) {
    const { type, detail } = JSON.parse(data);
    if (type === 'error') throw new Error(`message.send failed: ${detail}`);
    if (type !== 'room.joined' && type !== 'message.ack') continue;
    if (unsentTexts.length === 0) break;
    socket.send(JSON.stringify({ type: 'message.send', text: unsentTexts.shift() }));
  }
  socket.close();
}

/** Sends any number of `texts`, spread over members whose nicknames start with `nicknamePrefix`. */
export async function fillChatRoom({ createMember, nicknamePrefix, texts, ...room }) {
  for (let index = 0; index < texts.length; index += MESSAGES_PER_MEMBER) {
    const { token } = await createMember({ nickname: `${nicknamePrefix}${index}` });
    await sendChatMessages({
      ...room,
      token,
      texts: texts.slice(index, index + MESSAGES_PER_MEMBER),
    });
  }
}

export async function sendFromComposer(page, t, text) {
  await page.getByLabel(t('chat.composer.placeholder')).fill(text);
  await page.getByRole('button', { name: t('chat.composer.send'), exact: true }).click();
}
