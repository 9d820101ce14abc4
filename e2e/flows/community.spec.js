import { attachFiles, downloadSamplePhotos, findPost } from '../support/community';
import { expect, test } from '../support/fixtures';

async function startPost(page, { title, body }) {
  await page.goto('/community');
  await page.getByRole('button', { name: 'Write', exact: true }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Your post' }).fill(body);
}

test('one member posts with photos, and another likes, comments and reports', async ({
  page,
  secondPage,
  api,
  t,
  createMember,
}) => {
  const author = await createMember({ nickname: 'photo_poster', page });
  await createMember({ nickname: 'photo_reader', page: secondPage });

  await startPost(page, { title: 'Moonrise from deck four', body: 'Worth the climb.' });
  await attachFiles(page, t, await downloadSamplePhotos(api));
  await expect(page.getByRole('button', { name: 'Photo 3', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Post', exact: true }).dblclick();
  await expect(page.getByText('1 / 3')).toBeVisible();

  await secondPage.goto('/community');
  await secondPage.getByText('Moonrise from deck four').click();
  await secondPage.getByRole('textbox', { name: 'Add a comment' }).fill('Which deck is that?');
  await secondPage.getByRole('button', { name: 'Send comment' }).click();
  await expect(secondPage.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await secondPage.getByRole('button', { name: 'Like, 0 likes' }).last().click();
  await secondPage.getByRole('button', { name: 'More options' }).click();
  await secondPage.getByRole('button', { name: 'Report', exact: true }).click();
  await secondPage.getByRole('radio', { name: 'Spam or resale' }).click();
  await secondPage.getByRole('button', { name: 'Send report' }).click();
  await expect(secondPage.getByText('Thanks. A moderator will take a look.')).toBeVisible();

  expect((await author.api.get('/me/posts')).items).toHaveLength(1);
  expect(await findPost(api, 'moonrise')).toMatchObject({ likeCount: 1, commentCount: 1 });
});

test('each invalid photo gets its own error, and the draft is intact', async ({
  page,
  t,
  createMember,
}) => {
  const { INVALID_PHOTO_CASES } = await import('../../server/test/support/imageFiles.js');
  await createMember({ nickname: 'bad_file_picker', page });
  await startPost(page, { title: 'Draft with bad files', body: 'This text must survive.' });

  for (const [description, errorCode, createFile] of INVALID_PHOTO_CASES) {
    await test.step(description, async () => {
      await attachFiles(page, t, [{ name: 'photo.jpg', buffer: await createFile() }]);
      await expect(page.getByText(t(`errors.${errorCode}`))).toBeVisible();
    });
  }

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Draft with bad files' })).toBeVisible();
  await expect(page.getByText('This text must survive.').last()).toBeVisible();
});

test('a comment at the end of a long discussion scrolls into view for both members', async ({
  page,
  secondPage,
  createMember,
}) => {
  const author = await createMember({ nickname: 'thread_starter', page: secondPage });
  await createMember({ nickname: 'late_commenter', page });
  const post = await author.api.post('/posts', { kind: 'board', title: 'Roll call', body: 'Hi.' });
  for (let commentNumber = 1; commentNumber <= 45; commentNumber += 1) {
    await author.api.post(`/posts/${post.id}/comments`, { text: `Comment ${commentNumber}` });
  }

  await page.goto(`/posts/${post.id}`);
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Sorry I am late');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(page.getByRole('button', { name: 'Reply to late_commenter' })).toBeInViewport();
  await expect(page.getByText('Comment 45')).toBeInViewport();

  await secondPage.goto('/inbox');
  await secondPage.getByText(/Sorry I am late/).click();
  await expect(
    secondPage.getByRole('button', { name: 'Reply to late_commenter' }),
  ).toBeInViewport();
});
