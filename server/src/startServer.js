import { once } from 'node:events';
import { createApp } from './app.js';
import { createServices } from './createServices.js';
import { OperatorError } from './errors.js';
import { createHttpServer } from './httpServer.js';
import { startChatSocketServer } from './modules/chat/chatSocketServer.js';

/** Starts the REST API and the chat socket on one port. */
export async function startServer(dependencies) {
  const { host, port } = dependencies.config;
  const services = createServices(dependencies);
  const httpServer = createHttpServer(createApp(services));
  const { stopChatSocketServer } = await startChatSocketServer(httpServer, services);

  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set HOST or PORT.`);
  }

  /** Refuses new connections and resolves when the requests in progress have been answered. */
  async function stopServer() {
    // A connection that is busy now closes right after its response.
    httpServer.keepAliveTimeout = 1;
    await Promise.all([once(httpServer.close(), 'close'), stopChatSocketServer()]);
  }

  return { services, url: `http://${host}:${httpServer.address().port}`, stopServer };
}
