import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import MessageBubble from '../../src/components/chat/MessageBubble';
import {
  addMessage,
  addMessages,
  campsite,
  CHAT_PATH,
  chooseMessageAction,
  COMPOSER_LABEL,
  listMessageTexts,
  member,
  otherMember,
  renderChat,
  scrollToOffset,
  sendText,
} from '../support/chatScreen';
import { createTestCampsite } from '../support/factories';
import { fakeChatServer } from '../support/fakeChatServer';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, enterText, pressControl, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

// The real component, wrapped to count its renders.
jest.mock('../../src/components/chat/MessageBubble', () =>
  jest.fn(jest.requireActual('../../src/components/chat/MessageBubble').default),
);

function listRenderedTexts() {
  return MessageBubble.mock.calls.map(([props]) => props.row.message.text);
}

async function receiveMessage(text) {
  addMessage(text);
  await advanceTime(50);
}

describe('reading', () => {
  test('shows the number of people here now', async () => {
    await renderChat();

    fakeChatServer.broadcastFrame({ type: 'presence', participantCount: 12 });

    expect(await screen.findByText(/Live · 12 here now/)).toBeOnTheScreen();
  });

  test('names the author once for a group of messages', async () => {
    addMessages(3);

    await renderChat();

    expect(screen.getAllByText('ridgewalker')).toHaveLength(1);
  });

  test('divides days at midnight in Seoul', async () => {
    addMessage('Good night', { sentAt: '2027-05-13T14:59:00.000Z' });
    addMessage('Still awake', { sentAt: '2027-05-13T15:01:00.000Z' });

    await renderChat();

    expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2);
  });

  test('shows "Deleted user" for a deleted account', async () => {
    addMessage('Hello', { author: null });

    await renderChat({ member: null });

    expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  });

  test('replaces a message and its quote when a moderator hides it', async () => {
    const original = addMessage('Cheap tents');
    addMessage('That is spam', { replyToId: original.id });
    await renderChat();

    fakeChatServer.hideMessage(original);

    expect(await screen.findAllByText('Removed by moderator.')).toHaveLength(2);
  });

  test('opens a link in the in-app browser', async () => {
    addMessage('See www.weather.go.kr for the forecast');
    await renderChat();

    await pressControl('www.weather.go.kr', 'link');

    expect(screen.getByTestId('web-view').props.source.uri).toBe('https://www.weather.go.kr');
  });

  test('loads older messages near the top', async () => {
    const texts = addMessages(70).map((message) => message.text);
    await renderChat();

    await scrollToOffset(0);

    expect(listMessageTexts()).toEqual(texts);
  });

  test('loads the room on Retry after a failure', async () => {
    const { createHistoryReply } = fakeChatServer;
    fakeChatServer.createHistoryReply = () => createProblemReply(500, 'internal_error');
    addMessage('Hello');
    await renderChat();
    fakeChatServer.createHistoryReply = createHistoryReply;

    await pressControl('Retry');

    expect(listMessageTexts()).toEqual(['Hello']);
  });
});

describe('unread messages', () => {
  test('marks what arrived since the last visit', async () => {
    addMessage('Seen');
    await renderChat();
    await pressControl('Back');
    addMessage('Missed');

    await restartApp({ path: CHAT_PATH });

    expect(await screen.findByText('New messages')).toBeOnTheScreen();
  });

  test('does not mark a message that arrives in front of the reader', async () => {
    addMessage('Seen');
    await renderChat();

    await receiveMessage('Live');

    expect(screen.queryByText('New messages')).toBeNull();
  });

  test('counts new messages on a button while the reader has scrolled up', async () => {
    addMessages(40);
    await renderChat();
    await scrollToOffset(2000);
    await scrollToOffset(1000);

    await receiveMessage('First');
    await receiveMessage('Second');

    expect(screen.getByRole('button', { name: '2 new messages' })).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('lets a guest sign in to chat', async () => {
    await renderChat({ member: null });
    await pressControl('Sign in to chat');
    await completeSignIn(member);

    await sendText('Hello');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  test('fills in a starter of the empty room', async () => {
    await renderChat();

    await pressControl('How’s the wind today?');

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('How’s the wind today?');
  });

  test('counts and refuses 501 characters', async () => {
    await renderChat();

    await enterText(COMPOSER_LABEL, '🏕'.repeat(501));

    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test.each([
    ['restores a draft in its room', CHAT_PATH, 'Is a tarp'],
    ['keeps a draft out of another room', `campsites/${createTestCampsite().id}/chat`, ''],
  ])('%s', async (_name, path, expectedText) => {
    await renderChat();
    await enterText(COMPOSER_LABEL, 'Is a tarp');

    await restartApp({ path });

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(expectedText);
  });
});

describe('long press', () => {
  test('replies with a quote', async () => {
    const original = addMessage('Is a tarp safe?');
    await renderChat();

    await chooseMessageAction('Is a tarp safe?', 'Reply');
    await sendText('Not tonight');

    expect(fakeChatServer.messages.at(-1).replyTo.id).toBe(original.id);
  });

  test('copies the text', async () => {
    addMessage('Gate code 4821');
    await renderChat();

    await chooseMessageAction('Gate code 4821', 'Copy');

    expect(setStringAsync).toHaveBeenCalledWith('Gate code 4821');
  });

  test('deletes an own message after a confirmation', async () => {
    const { id } = addMessage('Wrong room', { author: member });
    addMessage('Hello');
    mockServer.onDelete(`/messages/${id}`).reply(204);
    await renderChat();

    await chooseMessageAction('Wrong room', 'Delete');
    await pressControl('Delete message');

    expect(listMessageTexts()).toEqual(['Hello']);
  });

  test('reports a message with a reason', async () => {
    const { id } = addMessage('Cheap tents');
    await renderChat();

    await chooseMessageAction('Cheap tents', 'Report');
    await pressControl(/Spam/, 'radio');
    await pressControl('Send report');

    expect(listRequests('post', '/reports')).toMatchObject([
      { body: { targetType: 'chat', targetId: id, reason: 'spam' } },
    ]);
  });

  test("removes a blocked member's messages and their quotes", async () => {
    const { id } = addMessage('Cheap tents');
    addMessage('Please stop', { author: member, replyToId: id });
    await renderChat();
    mockServer.onPut(`/me/blocks/${otherMember.id}`).reply(204);
    mockServer.onGet('/me/blocks').reply(200, { items: [otherMember] });

    await chooseMessageAction('Cheap tents', 'Block ridgewalker');
    await pressControl('Block');

    expect(await screen.findByText('Message from someone you blocked')).toBeOnTheScreen();
    expect(screen.queryByText('Cheap tents')).toBeNull();
  });
});

describe('rendering', () => {
  beforeEach(async () => {
    addMessages(10);
    await renderChat();
    MessageBubble.mockClear();
  });

  test('renders no message while the member types', async () => {
    await enterText(COMPOSER_LABEL, 'Is a tarp');

    expect(listRenderedTexts()).toEqual([]);
  });

  test('renders only a new message and the one that it follows', async () => {
    await receiveMessage('Live');

    expect(listRenderedTexts().sort()).toEqual(['Live', 'Message 9']);
  });
});

describe('Campsite Detail', () => {
  beforeEach(() => renderChat({ path: `campsites/${campsite.id}` }));

  test('shows a new message live', async () => {
    await receiveMessage('Firewood is back.');

    expect(screen.getByText('Firewood is back.')).toBeOnTheScreen();
  });

  test('opens the room on the same socket', async () => {
    await pressControl('Open chat');

    expect(screen.getByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
    expect(fakeChatServer.sockets).toHaveLength(1);
  });
});
