import { screen } from '@testing-library/react-native';
import {
  addMessage,
  CHAT_PATH,
  chooseMessageAction,
  listMessageTexts,
  member,
  otherMember,
  renderChat,
} from '../support/chatScreen';
import { setOnline } from '../support/fakeDevice';
import { createPage, listRequests, mockServer } from '../support/mockServer';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

async function chooseAction(actionLabel) {
  addMessage('Selling my pitch');
  await renderChat();
  await chooseMessageAction('Selling my pitch', actionLabel);
}

describe('report sheet', () => {
  beforeEach(async () => {
    await chooseAction('Report');
    await pressControl('Something else', 'radio');
    await enterText('Tell us more (optional)', 'Triple the price');
  });

  test("sends the reporter's own words as the reason", async () => {
    await pressControl('Send report');

    expect(listRequests('post', '/reports')[0].body.reason).toBe('Triple the price');
  });

  test('ignores those words once a listed reason is chosen', async () => {
    await pressControl('Spam or resale', 'radio');
    await pressControl('Send report');

    expect(listRequests('post', '/reports')[0].body.reason).toBe('spam');
  });

  test('starts empty when it is opened again', async () => {
    await pressControl('Close');

    await chooseMessageAction('Selling my pitch', 'Report');

    expect(screen.getByRole('radio', { name: 'Something else' })).not.toBeChecked();
  });

  test('keeps the input when the request fails', async () => {
    mockServer.onPost('/reports').networkError();

    await pressControl('Send report');

    expect(screen.getByText(/We can’t reach Pitchlight/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Triple the price')).toBeOnTheScreen();
  });
});

test('the block dialog shows a failed request', async () => {
  mockServer.onPut(/^\/me\/blocks/).networkError();
  await chooseAction('Block ridgewalker');

  await pressControl('Block');

  expect(screen.getByText(/We can’t reach Pitchlight/)).toBeOnTheScreen();
});

test('a message saved before its author was blocked is hidden after an offline launch', async () => {
  addMessage('Selling my pitch');
  addMessage('No, thanks', { author: member });
  await renderChat();
  const blockedUser = { ...otherMember, blockedAt: '2027-05-14T00:00:00.000Z' };
  mockServer.onGet('/me/blocks').reply(200, createPage([blockedUser]));
  await restartApp({ path: 'my/blocked-users' });
  mockServer.reset();
  mockServer.onAny().networkError();
  await setOnline(false);

  await restartApp({ path: CHAT_PATH });

  expect(listMessageTexts()).toEqual(['No, thanks']);
});

describe('Blocked users', () => {
  const BLOCK_URL = '/me/blocks/user-1';

  beforeEach(async () => {
    const user = { id: 'user-1', nickname: 'reseller', blockedAt: '2027-05-01T00:00:00.000Z' };
    mockServer.onGet('/me/blocks').replyOnce(200, createPage([user]));
    mockServer.onGet('/me/blocks').reply(200, createPage([]));
    mockServer.onAny(BLOCK_URL).reply(204);
    await renderApp({ path: 'my/blocked-users', member });
  });

  test('drops an unblocked user from the list', async () => {
    await pressControl('Unblock reseller');

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });

  test('blocks the user again on Undo', async () => {
    await pressControl('Unblock reseller');

    await pressControl('Undo');

    expect(listRequests('put', BLOCK_URL)).toHaveLength(1);
  });
});
