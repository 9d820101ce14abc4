import { expect, test } from '../support/fixtures';
import { failRequests } from '../support/network';
import { signInAtProvider } from '../support/signIn';

test.beforeEach(async ({ page, t }) => {
  await page.goto('/my');
  await page.getByRole('button', { name: t('common.signIn'), exact: true }).click();
});

test('sign-in and profile setup', async ({ page, t, captureScreenshot }) => {
  await captureScreenshot('sign-in-prompt');
  await signInAtProvider(page, t, 'Test member 2');
  await expect(page.getByText(t('signIn.profile.title'))).toBeVisible();
  await captureScreenshot('sign-in-profile');

  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: t('signIn.profile.submit') }).click();
  await captureScreenshot('sign-in-profile-invalid');
});

test('sign-in failure', async ({ page, t, captureScreenshot }) => {
  await failRequests(page, /^\/auth/, { status: 503, code: 'sign_in_unavailable' });
  await page.getByRole('button', { name: t('signIn.continue') }).click();
  await expect(page.getByText(t('errors.sign_in_unavailable'))).toBeVisible();
  await captureScreenshot('sign-in-error');
});
