import { attachFiles, downloadSamplePhotos, findPost } from '../support/community';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

test('photo attachments', async ({ page, api, t, createMember, captureScreenshot }) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const [firstFile, ...otherFiles] = await downloadSamplePhotos(api);

  async function captureField(name) {
    await page
      .getByText(t('photos.label'), { exact: true })
      .evaluate((label) => label.scrollIntoView({ block: 'start' }));
    await captureScreenshot(name);
  }

  await createMember({ nickname: 'photo_attacher', page });
  await page.goto('/community');
  await getButton(t('community.write')).click();
  await attachFiles(page, t, [{ name: 'notes.jpg', buffer: Buffer.from('Tent') }, ...otherFiles]);
  await expect(getButton(t('photos.photo', { position: 2 }))).toBeVisible();
  await captureField('photos-rejected');

  await failRequests(page, /^\/photos$/);
  await attachFiles(page, t, [firstFile]);
  await expect(page.getByText(t('photos.uploadFailed', { count: 1 }))).toBeVisible();
  await captureField('photos-failed');

  await stallRequests(page, /^\/photos$/);
  await getButton(t('photos.retryPhoto', { position: 3 })).click();
  await captureField('photos-uploading');

  await getButton(t('photos.photo', { position: 2 })).click();
  await captureScreenshot('photos-options');
});

test('photo viewer', async ({ page, api, t, captureScreenshot }) => {
  const { id, photos } = await findPost(api, 'windy ridge');
  const { width, height } = page.viewportSize();
  await failRequests(page, new RegExp(`^${photos[1].url}$`));
  await page.goto(`/posts/${id}`);
  await page.getByRole('button', { name: t('community.post.openPhoto', { position: 1 }) }).click();
  await captureScreenshot('photos-viewer');

  await page.mouse.dblclick(width / 2, height / 2, { delay: 40 });
  await captureScreenshot('photos-viewer-zoomed');

  await page.getByRole('button', { name: t('photos.next') }).click();
  await expect(page.getByText(t('photos.loadFailed'))).toBeVisible();
  await captureScreenshot('photos-viewer-error');
});
