import { expect, test } from '../support/fixtures';

const SHEET_ANIMATION_DURATION_MS = 600;

test("a double tap runs a sheet's action once", async ({ page }) => {
  await page.goto('/checklists');
  await page.getByRole('button', { name: 'New checklist' }).click();
  await page.getByRole('button', { name: 'Create checklist' }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.waitForTimeout(SHEET_ANIMATION_DURATION_MS);

  await page.getByRole('button', { name: 'Duplicate' }).dblclick();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Options for / })).toHaveCount(2);
});
