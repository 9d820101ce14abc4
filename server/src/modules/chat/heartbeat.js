export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Pings `socket` until it closes, and terminates it when a ping is unanswered at the next one. */
export function startHeartbeat(socket) {
  let isPongPending = false;

  const intervalId = setInterval(() => {
    if (isPongPending) socket.terminate();
    else socket.ping();
    isPongPending = true;
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.on('close', () => clearInterval(intervalId));
}
