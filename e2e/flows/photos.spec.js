import { findPost } from '../support/community';
import { startSwiping } from '../support/dragging';
import { expect, test } from '../support/fixtures';

const CENTER = { x: 195, y: 422 };

test.beforeEach(async ({ page, api, t }) => {
  await page.goto(`/posts/${(await findPost(api, 'windy ridge')).id}`);
  await page.getByRole('button', { name: t('community.post.openPhoto', { position: 1 }) }).click();
  await expect(page.getByRole('button', { name: 'Next photo' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('pinching zooms a photo in the viewer', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const photo = page.getByRole('img', { name: 'Photo 1', exact: true });

  for (let distance = 30; distance <= 150; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({
        ...CENTER,
        id,
        x: CENTER.x + offset,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(page.viewportSize().width * 2);
});

test('pulling a photo down closes the viewer', async ({ page }) => {
  const photo = page.getByRole('img', { name: 'Photo 1', exact: true });

  const endSwipe = await startSwiping(photo, { y: 200 });
  await endSwipe();

  await expect(page.getByRole('button', { name: 'Next photo' })).toBeHidden();
  await expect(page).toHaveURL(/\/posts\//);
});
