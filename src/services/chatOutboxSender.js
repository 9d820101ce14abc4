import { outboxEntryChanged, selectPendingEntries } from '../store/chatSlice';

const TEMPORARY_ERROR_CODES = ['rate_limited', 'internal_error', 'database_unavailable'];
const DEFAULT_RESEND_DELAY_SECONDS = 3;

/**
 * Sends a room's outbox over one joined socket. An entry is sent only when the one before it is
 * stored or refused, so a resend cannot reorder the member's messages.
 */
export function startOutboxSender(store, { campsiteId, userId, sendFrame }) {
  let sentClientMessageId;
  let resendTimeoutId;

  function sendFirstEntry() {
    const entry = selectPendingEntries(store.getState()).find(
      (candidate) => candidate.campsiteId === campsiteId && candidate.userId === userId,
    );
    if (entry?.clientMessageId === sentClientMessageId) return;
    clearTimeout(resendTimeoutId);
    sentClientMessageId = entry?.clientMessageId;
    if (!entry) return;
    const { text, clientMessageId, replyTo } = entry;
    sendFrame({ type: 'message.send', text, clientMessageId, replyToId: replyTo?.id });
  }

  function resendFirstEntry() {
    sentClientMessageId = undefined;
    sendFirstEntry();
  }

  function handleRefusal({ clientMessageId, code, retryAfterSeconds }) {
    if (TEMPORARY_ERROR_CODES.includes(code)) {
      const delayMs = (retryAfterSeconds ?? DEFAULT_RESEND_DELAY_SECONDS) * 1000;
      resendTimeoutId = setTimeout(resendFirstEntry, delayMs);
    } else {
      store.dispatch(outboxEntryChanged({ clientMessageId, errorCode: code }));
    }
  }

  const unsubscribe = store.subscribe(sendFirstEntry);
  sendFirstEntry();

  function stopSender() {
    unsubscribe();
    clearTimeout(resendTimeoutId);
  }

  return { handleRefusal, stopSender };
}
