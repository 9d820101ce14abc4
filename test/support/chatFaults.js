import { fakeChatServer } from './fakeChatServer';
import { advanceTime } from './renderApp';

const MAX_RECONNECTION_DELAY_MS = 15_000;

export async function startSocketOutage() {
  fakeChatServer.isAcceptingSockets = false;
  fakeChatServer.closeSockets();
  await advanceTime(50);
}

export async function endSocketOutage() {
  fakeChatServer.isAcceptingSockets = true;
  await advanceTime(MAX_RECONNECTION_DELAY_MS + 100);
}

export function setHalfOpen(isHalfOpen) {
  fakeChatServer.listOpenSockets()[0].isHalfOpen = isHalfOpen;
}

export async function revokeSession() {
  fakeChatServer.broadcastFrame({ type: 'error', code: 'session_expired' });
  fakeChatServer.closeSockets(4401);
  await advanceTime(50);
}
