import { screen } from '@testing-library/react-native';
import {
  endSocketOutage,
  revokeSession,
  setHalfOpen,
  startSocketOutage,
} from '../support/chatFaults';
import {
  addMessage,
  addMessages,
  chooseMessageAction,
  COMPOSER_LABEL,
  listMessageTexts,
  otherMember,
  renderChat,
  sendText,
} from '../support/chatScreen';
import { fakeChatServer } from '../support/fakeChatServer';
import { setAppState, setOnline } from '../support/fakeDevice';
import { createProblemReply } from '../support/mockServer';
import { advanceTime, pressControl, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

function listStoredTexts() {
  return fakeChatServer.messages.map((message) => message.text);
}

describe('sending', () => {
  test('shows a message once, as sent, after its acknowledgement', async () => {
    await renderChat();

    await sendText('Hello');

    expect(listMessageTexts()).toEqual(['Hello']);
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('shows a message as sending before its acknowledgement', async () => {
    await renderChat();
    setHalfOpen(true);

    await sendText('Hello');

    expect(listMessageTexts()).toEqual(['Hello']);
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  test('gives one message after a lost acknowledgement and a resend', async () => {
    await renderChat();
    setHalfOpen(true);
    await sendText('Hello');

    await advanceTime(11_000);

    expect(listStoredTexts()).toEqual(['Hello']);
    expect(listMessageTexts()).toEqual(['Hello']);
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('sends the messages of an outage in the order they were written', async () => {
    await renderChat();
    await startSocketOutage();
    await sendText('First');
    await advanceTime(20_000);
    await sendText('Second');

    await endSocketOutage();

    expect(listStoredTexts()).toEqual(['First', 'Second']);
  });

  test('sends an overdue message at once on Retry', async () => {
    await renderChat();
    await startSocketOutage();
    await sendText('Hello');
    await advanceTime(15_000);
    fakeChatServer.isAcceptingSockets = true;

    await pressControl('Retry');

    expect(listStoredTexts()).toEqual(['Hello']);
  });

  test('shows why the server refused a message', async () => {
    await renderChat();
    fakeChatServer.sendError = { code: 'account_suspended' };

    await sendText('Hello');

    expect(screen.getByText(/suspended your account/)).toBeOnTheScreen();
  });

  test('resends by itself when the rate limit has passed', async () => {
    await renderChat();
    fakeChatServer.sendError = { code: 'rate_limited', retryAfterSeconds: 5 };
    await sendText('Hello');
    fakeChatServer.sendError = null;

    await advanceTime(5100);

    expect(listStoredTexts()).toEqual(['Hello']);
  });

  test('does not send a failed message that the member deleted', async () => {
    await renderChat();
    await startSocketOutage();
    await sendText('Hello');
    await advanceTime(15_000);

    await chooseMessageAction('Hello', 'Delete');
    await endSocketOutage();

    expect(listStoredTexts()).toEqual([]);
  });

  test('sends an unsent message after the member has left the room', async () => {
    await renderChat();
    await startSocketOutage();
    await sendText('Hello');
    await pressControl('Back');

    await endSocketOutage();

    expect(listStoredTexts()).toEqual(['Hello']);
  });

  test('sends an unsent message after a restart', async () => {
    await renderChat();
    await startSocketOutage();
    await sendText('Hello');
    await restartApp({ path: 'my' });

    await endSocketOutage();

    expect(listStoredTexts()).toEqual(['Hello']);
  });

  test("does not send a member's unsent message as the next member", async () => {
    await renderChat();
    fakeChatServer.sendError = { code: 'internal_error' };
    await sendText('Hello');
    await revokeSession();
    fakeChatServer.sendError = null;

    await completeSignIn(otherMember);
    await advanceTime(5000);

    expect(screen.getByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
    expect(listStoredTexts()).toEqual([]);
  });
});

describe('catching up', () => {
  test('ends with all 120 missed messages, in order, once, with a page size of 50', async () => {
    addMessage('Seen');
    await renderChat();
    await startSocketOutage();
    const missedTexts = addMessages(120).map((message) => message.text);

    await endSocketOutage();

    expect(listMessageTexts()).toEqual(['Seen', ...missedTexts]);
  });

  test('applies what was hidden or deleted during an outage', async () => {
    const [first, second] = addMessages(3);
    await renderChat();
    await startSocketOutage();
    fakeChatServer.hideMessage(first);
    fakeChatServer.deleteMessage(second);

    await endSocketOutage();

    expect(listMessageTexts()).toEqual([null, 'Message 2']);
  });

  test('fetches a message whose frame was lost', async () => {
    await renderChat();
    setHalfOpen(true);
    addMessage('Lost');
    setHalfOpen(false);

    addMessage('Received');
    await advanceTime(50);

    expect(listMessageTexts()).toEqual(['Lost', 'Received']);
  });

  test('keeps a message that arrives while history is loading', async () => {
    fakeChatServer.createHistoryReply = (page) =>
      new Promise((resolve) => setTimeout(resolve, 1000, [200, page]));
    addMessage('Stored');
    await renderChat();
    await advanceTime(1200);

    addMessage('Live');
    await advanceTime(1000);

    expect(listMessageTexts()).toEqual(['Stored', 'Live']);
  });

  test('retries a failed catch-up', async () => {
    await renderChat();
    await startSocketOutage();
    addMessage('Missed');
    fakeChatServer.createHistoryReply = jest
      .fn(fakeChatServer.createHistoryReply)
      .mockReturnValueOnce(createProblemReply(500, 'internal_error'));

    await endSocketOutage();

    expect(listMessageTexts()).toEqual(['Missed']);
  });

  test('starts from the latest page after missing more than 500 messages', async () => {
    addMessage('Seen');
    await renderChat();
    await startSocketOutage();
    const missedTexts = addMessages(501).map((message) => message.text);

    await endSocketOutage();

    const texts = listMessageTexts();
    expect(texts.length).toBeLessThan(500);
    expect(texts).toEqual(missedTexts.slice(-texts.length));
  });
});

describe('connection', () => {
  test('backs off between attempts', async () => {
    await renderChat();
    await startSocketOutage();
    fakeChatServer.sockets = [];

    await advanceTime(30_000);

    expect([4, 5]).toContain(fakeChatServer.sockets.length);
    expect(screen.getByText(/Reconnecting…/)).toBeOnTheScreen();
  });

  test.each([
    ['foreground', (isActive) => setAppState(isActive ? 'active' : 'background')],
    ['regained network', setOnline],
  ])('reconnects at once on %s', async (_name, setDeviceState) => {
    await renderChat();
    await startSocketOutage();
    await setDeviceState(false);
    fakeChatServer.isAcceptingSockets = true;

    await setDeviceState(true);
    await advanceTime(50);

    expect(fakeChatServer.listOpenSockets()).toHaveLength(1);
  });

  test('replaces an idle connection that is half-open', async () => {
    await renderChat();
    setHalfOpen(true);
    addMessage('Missed');

    await advanceTime(31_000);

    expect(listMessageTexts()).toEqual(['Missed']);
  });

  test('keeps an idle connection that answers pings', async () => {
    await renderChat();

    await advanceTime(90_000);

    expect(fakeChatServer.sockets).toHaveLength(1);
  });

  test('closes the socket when the member leaves the room', async () => {
    await renderChat();

    await pressControl('Back');

    expect(fakeChatServer.listOpenSockets()).toEqual([]);
  });

  test('closes a socket whose handshake ends after the member has left', async () => {
    fakeChatServer.handshakeDelayMs = 5000;
    await renderChat();
    await pressControl('Back');

    await advanceTime(5000);

    expect(fakeChatServer.listOpenSockets()).toEqual([]);
  });

  test('signs out when the server revokes the token', async () => {
    await renderChat();

    await revokeSession();

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });
});
