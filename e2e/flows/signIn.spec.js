import { expect, test } from '../support/fixtures';
import { signInAtProvider } from '../support/signIn';

test('a guest signs in at the provider, chooses a nickname and is a member', async ({
  page,
  t,
}) => {
  await page.goto('/my');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await signInAtProvider(page, t, 'Test member 1');

  await page.getByRole('textbox', { name: 'Nickname' }).fill('first_light');
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await page.getByRole('button', { name: 'Start camping' }).click();

  await expect(page.getByText('first_light')).toBeVisible();
});
