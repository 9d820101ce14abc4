import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import MessageBubble from '../../src/components/chat/MessageBubble';
import {
  addMessage,
  addMessages,
  campsite,
  CHAT_PATH,
  COMPOSER_LABEL,
  listMessageTexts,
  otherMember,
  renderChat,
  scrollToOffset,
} from '../support/chatScreen';
import { fakeChatServer } from '../support/fakeChatServer';
import { setOnline } from '../support/fakeDevice';
import { createPage, createProblemReply, mockServer } from '../support/mockServer';
import { advanceTime, enterText, pressControl, restartApp } from '../support/renderApp';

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

  test('shows a message again when a moderator restores it', async () => {
    const message = addMessage('Wrongly reported');
    fakeChatServer.hideMessage(message);
    await renderChat();

    fakeChatServer.restoreMessage(message);

    expect(await screen.findByText('Wrongly reported')).toBeOnTheScreen();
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

  test('pages back to the original of a pressed quote', async () => {
    const [original] = addMessages(120);
    addMessage('Late answer', { replyToId: original.id });
    await renderChat();

    fireEvent.press(screen.getByText('Message 0'));

    await waitFor(() => expect(listMessageTexts()[0]).toBe('Message 0'));
  });

  test('says why the original of a pressed quote did not load', async () => {
    const [original] = addMessages(120);
    addMessage('Late answer', { replyToId: original.id });
    await renderChat();
    fakeChatServer.createHistoryReply = () => createProblemReply(500, 'internal_error');

    fireEvent.press(screen.getByText('Message 0'));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('announces a new message to the screen reader', async () => {
    await renderChat();

    await receiveMessage('Hello');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('ridgewalker: Hello');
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

describe('following the latest message', () => {
  const { scrollToEnd } = ScrollView.prototype;

  function resizeContent() {
    scrollToEnd.mockClear();
    fireEvent(screen.getByTestId('message-list'), 'contentSizeChange');
  }

  test('scrolls to the end in the frame after the content grows', async () => {
    addMessages(40);
    await renderChat();

    resizeContent();
    expect(scrollToEnd).not.toHaveBeenCalled();

    await advanceTime(20);
    expect(scrollToEnd).toHaveBeenCalled();
  });

  test('resumes after a press on a quote whose original has no row', async () => {
    const [original] = addMessages(3);
    addMessage('Late answer', { replyToId: original.id });
    fakeChatServer.deleteMessage(original);
    await renderChat();
    fireEvent.press(screen.getByText('Message 0'));
    await advanceTime(2000);

    resizeContent();
    await advanceTime(20);

    expect(scrollToEnd).toHaveBeenCalled();
  });

  test('offers the latest messages when one arrived during a drag', async () => {
    addMessages(40);
    await renderChat();
    await scrollToOffset(2000, 'scrollBeginDrag');
    await receiveMessage('Live');

    await scrollToOffset(2000, 'scrollEndDrag');

    expect(screen.getByRole('button', { name: /latest message/i })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('disables sending and says why', async () => {
    await renderChat();
    await enterText(COMPOSER_LABEL, 'Hello');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText(/You can’t send while offline/)).toBeOnTheScreen();
  });

  test('shows the saved messages with their time after a restart', async () => {
    addMessage('Firewood is back.');
    await renderChat();
    await setOnline(false);

    await restartApp({ path: CHAT_PATH });

    expect(screen.getByText('Firewood is back.')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Last updated 10:00.')).toBeOnTheScreen();
  });

  test("omits a blocked member's saved messages after a restart", async () => {
    mockServer.onGet('/me/blocks').reply(200, createPage([otherMember]));
    addMessage('Firewood is back.', { author: null });
    await renderChat();
    await receiveMessage('Cheap tents');
    await setOnline(false);
    mockServer.onGet('/me/blocks').networkError();

    await restartApp({ path: CHAT_PATH });

    expect(listMessageTexts()).toEqual(['Firewood is back.']);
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
