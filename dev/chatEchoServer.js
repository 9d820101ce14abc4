const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { WebSocketServer } = require('ws');

/** Starts a chat socket on loopback that echoes each `message.send` to all clients. */
async function startChatEchoServer() {
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/ws/chat' });
  let revision = 0;

  function echoMessage({ text, clientMessageId }) {
    revision += 1;
    const message = { id: randomUUID(), clientMessageId, text, sequence: revision, revision };
    for (const client of socketServer.clients) {
      client.send(JSON.stringify({ type: 'message.new', message }));
    }
    return { type: 'message.ack', message };
  }

  socketServer.on('connection', (socket) => {
    socket.send(JSON.stringify({ type: 'room.joined' }));
    socket.on('message', (data) => {
      const frame = JSON.parse(data);
      socket.send(JSON.stringify(frame.type === 'ping' ? { type: 'pong' } : echoMessage(frame)));
    });
  });
  await once(socketServer, 'listening');

  async function stopServer() {
    for (const client of socketServer.clients) client.terminate();
    socketServer.close();
    await once(socketServer, 'close');
  }

  return { url: `http://127.0.0.1:${socketServer.address().port}`, socketServer, stopServer };
}

module.exports = { startChatEchoServer };
