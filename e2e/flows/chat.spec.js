import range from 'lodash/range';
import { getSeededCampsiteId } from '../support/campsites';
import { fillChatRoom, sendFromComposer } from '../support/chat';
import { expect, test } from '../support/fixtures';

const SCROLL_SETTLE_MS = 500;

function createTexts(label, count) {
  return range(count).map((index) => `${label} ${index}`);
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

async function scrollList(page, scrollTop) {
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  await page.getByTestId('message-list').evaluate((list, top) => (list.scrollTop = top), scrollTop);
  await page.waitForTimeout(SCROLL_SETTLE_MS);
}

test('acceptance check 9: a message appears on a second device within 2 seconds', async ({
  page,
  secondPage,
  createMember,
  t,
}) => {
  const campsitePath = `/campsites/${getSeededCampsiteId(1)}`;
  await createMember({ nickname: 'chat_sender', page });
  await createMember({ nickname: 'chat_reader', page: secondPage });
  await secondPage.goto(`${campsitePath}/chat`);
  await page.goto(campsitePath);
  await page.getByRole('button', { name: 'Open chat' }).click();
  await expect(secondPage.getByText('Live · 2 here now')).toBeVisible();

  await sendFromComposer(page, t, 'Lower deck it is. Thanks!');

  await expect(secondPage.getByText('Lower deck it is. Thanks!')).toBeInViewport({ timeout: 2000 });
});

test('older messages load without moving the reader', async ({ page, serverUrl, createMember }) => {
  const room = { serverUrl, createMember, campsiteId: getSeededCampsiteId(11) };
  await fillChatRoom({
    ...room,
    nicknamePrefix: 'chat_history',
    texts: createTexts('Message', 70),
  });
  const olderPageRoutes = [];
  await page.route(/\/messages\?cursor=/, (route) => olderPageRoutes.push(route));
  await page.goto(`/campsites/${room.campsiteId}/chat`);
  await expect(page.getByText('Message 69')).toBeInViewport();
  await scrollList(page, 0);
  const initialTop = await getTop(page.getByText('Message 23'));

  await olderPageRoutes[0].continue();

  await expect(page.getByText('This is the start of the chat')).toBeAttached();
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  expect(await getTop(page.getByText('Message 23'))).toBeCloseTo(initialTop, -1);
});

test('new messages wait behind a button while the reader has scrolled up', async ({
  page,
  serverUrl,
  createMember,
}) => {
  const room = { serverUrl, createMember, campsiteId: getSeededCampsiteId(12) };
  await fillChatRoom({
    ...room,
    nicknamePrefix: 'chat_earlier',
    texts: createTexts('Earlier', 40),
  });
  await page.goto(`/campsites/${room.campsiteId}/chat`);
  await expect(page.getByText('Earlier 39')).toBeInViewport();
  await scrollList(page, 300);
  const initialTop = await getTop(page.getByText('Earlier 10'));

  await fillChatRoom({ ...room, nicknamePrefix: 'chat_later', texts: createTexts('Later', 3) });

  const unreadButton = page.getByRole('button', { name: '3 new messages' });
  await expect(unreadButton).toBeVisible();
  expect(await getTop(page.getByText('Earlier 10'))).toBe(initialTop);
  await unreadButton.click();
  await expect(page.getByText('Later 2')).toBeInViewport();
});

test('a returning reader starts at the first message they missed', async ({
  page,
  serverUrl,
  createMember,
}) => {
  const room = { serverUrl, createMember, campsiteId: getSeededCampsiteId(13) };
  await fillChatRoom({ ...room, nicknamePrefix: 'chat_seen', texts: createTexts('Seen', 20) });
  await page.goto(`/campsites/${room.campsiteId}/chat`);
  await expect(page.getByText('Seen 19')).toBeInViewport();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('message-list')).toHaveCount(0);
  await fillChatRoom({ ...room, nicknamePrefix: 'chat_missed', texts: createTexts('Missed', 120) });

  await page.goto(`/campsites/${room.campsiteId}/chat`);

  await expect(page.getByRole('button', { name: '120 new messages' })).toBeVisible();
  await expect(page.getByText('New messages', { exact: true })).toBeInViewport();
});
