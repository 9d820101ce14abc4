import { getSeededCampsiteId } from '../support/campsites';
import { expect, test } from '../support/fixtures';

const CAMPSITE_PATH = `/campsites/${getSeededCampsiteId(12)}`;

/** Scrolls the virtualized queue until the card that contains `text` is rendered. */
async function findQueueCard(page, text) {
  const card = page.getByRole('article').filter({ hasText: text });
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(card).toBeInViewport({ timeout: 300 });
  }).toPass();
  return card;
}

test('a member suggests a correction, a moderator applies it, and the campsite shows it', async ({
  page,
  secondPage: moderatorPage,
  createMember,
}) => {
  await createMember({ nickname: 'fact_checker', page });
  await createMember({ nickname: 'duty_ranger', role: 'moderator', page: moderatorPage });

  await page.goto(CAMPSITE_PATH);
  await page.getByRole('tab', { name: /correction/i }).click();
  await page.getByRole('button', { name: 'Suggest a correction' }).click();
  await page.getByRole('button', { name: 'What needs fixing' }).click();
  await page.getByRole('button', { name: 'Phone number' }).click();
  await page.getByRole('textbox', { name: 'Your suggestion' }).fill('The sign says 033 555 0142.');
  await page.getByRole('button', { name: 'Send suggestion' }).click();
  await expect(page.getByText('Suggestion sent')).toBeVisible();

  await moderatorPage.goto('/my');
  await moderatorPage.getByRole('button', { name: 'Correction queue' }).click();
  const card = await findQueueCard(moderatorPage, 'fact_checker');
  await card.getByRole('button', { name: 'Review' }).click();
  await moderatorPage.getByRole('textbox', { name: 'Phone number' }).fill('033-555-0142');
  await moderatorPage.getByRole('button', { name: 'Apply' }).click();
  await expect(moderatorPage.getByText('Correction applied.')).toBeVisible();

  await page.getByRole('button', { name: 'See my corrections' }).click();
  await expect(page.getByText('Applied', { exact: true })).toBeVisible();
  await page.getByRole('link', { name: 'Phone number' }).click();
  await expect(page.getByText('033-555-0142').last()).toBeVisible();
});

test('a moderator hides a reported post', async ({ page, secondPage: guestPage, createMember }) => {
  const author = await createMember({ nickname: 'gear_spammer' });
  const reporter = await createMember({ nickname: 'sharp_eyes' });
  await createMember({ nickname: 'duty_ranger', role: 'moderator', page });
  const post = await author.api.post('/posts', {
    kind: 'board',
    title: 'Discount stoves',
    body: 'Message me for prices.',
  });
  await reporter.api.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });

  await page.goto('/my');
  await page.getByRole('button', { name: 'Report queue' }).click();
  const card = await findQueueCard(page, 'Discount stoves');
  await card.getByRole('button', { name: 'Hide' }).click();
  await expect(page.getByText('Hidden from campers.')).toBeVisible();

  await guestPage.goto(`/posts/${post.id}`);
  await expect(guestPage.getByText('This post was deleted or removed.')).toBeVisible();
});
