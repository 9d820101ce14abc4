import { CLOUD_RIDGE_ID } from '../support/campsites';
import { startDragging, startSwiping } from '../support/dragging';
import { expect, test } from '../support/fixtures';
import { signInAtProvider } from '../support/signIn';

async function createChecklist(page, title, labels) {
  await page.goto('/checklists');
  await page.getByRole('button', { name: 'New checklist' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(title);
  await page.getByRole('button', { name: 'Create checklist' }).click();
  for (const label of labels) {
    await page.getByRole('textbox', { name: 'Add an item' }).fill(label);
    await page.getByRole('button', { name: 'Add', exact: true }).click();
  }
}

test('acceptance check 1: a fresh install has no bookmarks or checklists', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('tab', { name: 'Bookmarks' }).click();

  await expect(page.getByText('Bookmark campsites to see them here.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toHaveCount(0);
  await page.goto('/checklists');
  await expect(page.getByText('Leave nothing behind')).toBeVisible();
});

test("acceptance check 10: a guest's checklist moves to the account on sign-in", async ({
  page,
  secondPage,
  t,
}) => {
  await createChecklist(page, 'Lake weekend', ['Tent', 'Stove', 'Lantern']);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await signInAtProvider(page, t, 'Test member 2');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('list_maker');
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await page.getByRole('button', { name: 'Start camping' }).click();
  await expect(page.getByText('Saved to your account')).toBeVisible();

  await secondPage.goto('/checklists');
  await secondPage.getByRole('button', { name: 'Sign in to see your saved lists' }).click();
  await signInAtProvider(secondPage, t, 'Test member 2');
  await secondPage.getByRole('button', { name: 'Lake weekend', exact: true }).click();
  await expect(secondPage.getByRole('checkbox')).toHaveText(['Tent', 'Stove', 'Lantern']);
});

test('dragging a handle reorders the items of a checklist', async ({ page }) => {
  await createChecklist(page, 'Lake weekend', ['Tent', 'Stove', 'Lantern']);

  await startDragging(page.getByRole('button', { name: 'Edit Tent' }), { y: 110, holdMs: 700 });
  await page.mouse.up();

  await expect(page.getByRole('checkbox')).toHaveText(['Stove', 'Lantern', 'Tent']);
});

test('a campsite bookmarked on its page is listed, and a swipe removes it', async ({
  page,
  createMember,
}) => {
  const { api } = await createMember({ nickname: 'bookmarker', page });
  await page.goto(`/campsites/${CLOUD_RIDGE_ID}`);
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await page.getByRole('button', { name: 'Show Bookmarks' }).click();
  await expect.poll(async () => (await api.get('/bookmarks')).items).toHaveLength(1);

  const endSwipe = await startSwiping(page.getByRole('button', { name: 'Cloud Ridge' }), {
    x: -160,
  });
  await endSwipe();

  await expect(page.getByText('Bookmark campsites to see them here.')).toBeVisible();
  await expect.poll(async () => (await api.get('/bookmarks')).items).toEqual([]);
});
