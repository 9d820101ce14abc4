import { getSeededCampsiteId } from '../support/campsites';
import { fillChatRoom, sendChatMessages, sendFromComposer } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const MESSAGES_PATH = /\/messages$/;

async function openRoom(page, campsiteNumber) {
  await page.goto(`/campsites/${getSeededCampsiteId(campsiteNumber)}/chat`);
}

async function openLiveRoom(page, t, campsiteNumber) {
  await openRoom(page, campsiteNumber);
  await expect(page.getByText(`${t('chat.status.live')} ·`)).toBeVisible();
}

async function chooseAction(page, messageText, actionLabel) {
  await page.getByText(messageText).first().click({ delay: 700 });
  await page.getByRole('button', { name: actionLabel, exact: true }).click();
}

test('chat as a guest', async ({ page, t, captureScreenshot }) => {
  await openLiveRoom(page, t, 2);
  await captureScreenshot('chat-guest');
});

test('chat room and message actions', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'moss_and_mug', page });
  await openLiveRoom(page, t, 1);
  await captureScreenshot('chat-room');

  await page.getByText('Bring long pegs').click({ delay: 700 });
  await captureScreenshot('chat-actions');
  await page.getByRole('button', { name: t('chat.actions.reply'), exact: true }).click();
  await page.getByLabel(t('chat.composer.placeholder')).fill('Lower deck it is. Thanks!');
  await captureScreenshot('chat-reply');

  await sendFromComposer(page, t, 'Lower deck it is. Thanks!');
  await captureScreenshot('chat-sent');
  await page.getByRole('button', { name: 'Skip it on the top row' }).getByText('Is a tarp').click();
  await captureScreenshot('chat-quoted-message');

  await chooseAction(page, 'Lower deck it is', t('common.delete'));
  await captureScreenshot('chat-delete');
  await page.getByRole('button', { name: t('chat.deletion.confirm') }).click();

  await page
    .getByLabel(t('chat.composer.placeholder'))
    .fill('Long pegs hold in gravel. '.repeat(20));
  await captureScreenshot('chat-over-limit');
  await chooseAction(page, 'Bring long pegs', t('chat.actions.report'));
  await captureScreenshot('chat-report');
});

test('chat on a failing connection', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'moss_and_mug', page });
  await page.routeWebSocket(/\/ws\/chat/, (socket) => socket.close());
  await openRoom(page, 1);
  await sendFromComposer(page, t, 'One bar of signal here');
  await captureScreenshot('chat-sending');
  await expect(page.getByText(t('chat.delivery.timedOut'))).toBeVisible({ timeout: 25_000 });
  await captureScreenshot('chat-failed');

  await page.context().setOffline(true);
  await expect(page.getByText(t('chat.composer.offline'))).toBeVisible();
  await captureScreenshot('chat-offline');
});

test('chat with long and unread messages', async ({
  page,
  t,
  serverUrl,
  createMember,
  captureScreenshot,
}) => {
  const room = { serverUrl, createMember, campsiteId: getSeededCampsiteId(12) };
  const { token } = await createMember({ nickname: '산들바람따라떠나는주말감성캠핑러버입니다' });
  const texts = ['ㅋ', `https://camp.example/${'gear'.repeat(20)}`, '가'.repeat(60)];
  await sendChatMessages({ ...room, token, texts });
  await createMember({ nickname: 'chat_returning', page });
  await openLiveRoom(page, t, 12);
  await captureScreenshot('chat-long-text');

  await page.goto('/metadata.json');
  const missedTexts = Array.from({ length: 18 }, (_value, index) => `Pitch ${index + 1} is free.`);
  await fillChatRoom({ ...room, nicknamePrefix: 'site_office', texts: missedTexts });
  await openLiveRoom(page, t, 12);
  await captureScreenshot('chat-unread');
});

test('chat with a deleted author and a failed older page', async ({
  page,
  t,
  serverUrl,
  createMember,
  captureScreenshot,
}) => {
  const room = { serverUrl, createMember, campsiteId: getSeededCampsiteId(13) };
  const texts = Array.from({ length: 60 }, (_value, index) => `Pitch ${index + 1} is free.`);
  await fillChatRoom({ ...room, nicknamePrefix: 'gate_office', texts });
  const author = await createMember({ nickname: 'chat_leaver' });
  await sendChatMessages({ ...room, token: author.token, texts: ['The tap by the gate works.'] });
  await author.api.delete('/me');
  await openLiveRoom(page, t, 13);
  await captureScreenshot('chat-deleted-user');

  await failRequests(page, MESSAGES_PATH);
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = 0));
    await expect(page.getByText(t('chat.history.retry'))).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await captureScreenshot('chat-older-failed');
});

test('empty, loading and failed chat', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'chat_newcomer', page });
  await openLiveRoom(page, t, 4);
  await captureScreenshot('chat-empty');

  await stallRequests(page, MESSAGES_PATH);
  await openRoom(page, 4);
  await expect(page.getByRole('heading', { name: 'Fir Hollow' })).toBeVisible();
  await captureScreenshot('chat-loading');

  await failRequests(page, MESSAGES_PATH);
  await openRoom(page, 4);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreenshot('chat-error');
});

test('chat tab of Campsite Detail', async ({ page, t, captureScreenshot }) => {
  async function capturePreview(campsiteNumber, name) {
    await page.goto(`/campsites/${getSeededCampsiteId(campsiteNumber)}`);
    const openButton = page.getByRole('button', { name: t('chat.preview.open') });
    await openButton.waitFor();
    // The forecast above the tab changes its height when it loads.
    await page.waitForTimeout(1500);
    await openButton.evaluate((button) => button.parentElement.scrollIntoView({ block: 'center' }));
    await captureScreenshot(name);
  }

  await capturePreview(1, 'chat-preview');
  await capturePreview(4, 'chat-preview-empty');
  await stallRequests(page, MESSAGES_PATH);
  await capturePreview(4, 'chat-preview-loading');
  await failRequests(page, MESSAGES_PATH);
  await capturePreview(4, 'chat-preview-error');
});
