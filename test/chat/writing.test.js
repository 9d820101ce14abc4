import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  addMessage,
  CHAT_PATH,
  chooseMessageAction,
  COMPOSER_LABEL,
  listMessageTexts,
  member,
  otherMember,
  renderChat,
  sendText,
} from '../support/chatScreen';
import { createTestCampsite } from '../support/factories';
import { fakeChatServer } from '../support/fakeChatServer';
import { listRequests, mockServer } from '../support/mockServer';
import { advanceTime, enterText, pressControl, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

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

  test('closes the menu of a message that a moderator hides', async () => {
    const message = addMessage('Cheap tents');
    await renderChat();
    fireEvent(screen.getByText('Cheap tents'), 'longPress');

    fakeChatServer.hideMessage(message);
    await advanceTime(50);

    expect(screen.queryByText('Cheap tents')).toBeNull();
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
