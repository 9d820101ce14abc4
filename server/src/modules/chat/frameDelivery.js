/** About 2,000 typical frames. A dropped client reconnects and pages forward over REST. */
const MAX_BUFFERED_BYTE_COUNT = 1024 * 1024;
/** A close code for an error is this offset plus the error's HTTP status. */
const CLOSE_CODE_OFFSET = 4000;
const TEXT_FRAME_OPTIONS = { binary: false };

/** Encodes `frame` once for all `sockets`, and drops those that do not keep up. */
export function broadcastFrame(sockets, frame) {
  const data = Buffer.from(JSON.stringify(frame));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) socket.terminate();
    else socket.send(data, TEXT_FRAME_OPTIONS);
  }
}

export function sendFrame(socket, frame) {
  broadcastFrame([socket], frame);
}

/** @param {import('../../errors.js').ApiError} error */
export function sendError(socket, error, clientMessageId) {
  const { code, detail, retryAfterSeconds } = error.toProblem();
  sendFrame(socket, { type: 'error', code, detail, retryAfterSeconds, clientMessageId });
}

export function closeWithError(socket, error) {
  sendError(socket, error);
  socket.close(CLOSE_CODE_OFFSET + error.status, error.code);
}
