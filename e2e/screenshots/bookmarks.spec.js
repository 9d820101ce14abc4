import { startSwiping } from '../support/dragging';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

test('bookmarks of a guest', async ({ page, t, captureScreenshot }) => {
  await page.goto('/bookmarks');
  await expect(page.getByText(t('bookmarks.empty.message'))).toBeVisible();
  await captureScreenshot('bookmarks-guest');
});

test('bookmarks before the first one', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'no_bookmarks', page });
  await stallRequests(page, /^\/bookmarks/);
  await page.goto('/bookmarks');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('bookmarks-loading');

  await failRequests(page, /^\/bookmarks/);
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreenshot('bookmarks-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('bookmarks.empty.message'))).toBeVisible();
  await captureScreenshot('bookmarks-empty');
});

test('bookmark list', async ({ page, t, createMember, captureScreenshot }) => {
  const { api } = await createMember({ nickname: 'many_bookmarks', page });
  const { items: campsites } = await api.get('/campsites?limit=100');
  const [longestNamed, ...others] = campsites.sort((a, b) => b.name.length - a.name.length);
  for (const campsite of [...others.slice(0, 5), longestNamed]) {
    await api.put(`/campsites/${campsite.id}/bookmark`, {});
  }
  await page.goto('/bookmarks');
  await expect(page.getByText(longestNamed.name)).toBeVisible();
  await captureScreenshot('bookmarks-list');

  const endSwipe = await startSwiping(page.getByRole('button', { name: others[4].name }), {
    x: -140,
  });
  await captureScreenshot('bookmarks-swiping');
  await endSwipe();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await captureScreenshot('bookmarks-removed');

  const listResponse = page.waitForResponse(/\/bookmarks$/);
  await page.getByRole('button', { name: t('common.undo') }).click();
  await listResponse;
  await page.context().setOffline(true);
  await captureScreenshot('bookmarks-offline');
});
