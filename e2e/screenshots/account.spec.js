import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('guest', async ({ page, t, captureScreenshot }) => {
  await page.goto('/my');
  await expect(page.getByText(t('account.guest.title'))).toBeVisible();
  await captureScreenshot('account-guest');

  const titleKeysByName = {
    permissions: 'account.permissions.title',
    rules: 'signIn.rules.title',
    privacy: 'account.privacy.title',
    credits: 'account.credits.title',
  };
  for (const [name, titleKey] of Object.entries(titleKeysByName)) {
    await clickButton(page, t(titleKey));
    await captureScreenshot(`account-${name}`);
    await clickButton(page, t('common.back'));
  }

  await page.getByRole('button', { name: t('account.support.title') }).click();
  await captureScreenshot('account-support');
  await clickButton(page, t('common.close'));
  await page.getByRole('button', { name: t('account.language.title') }).click();
  await captureScreenshot('account-language');
});

test('moderator with a long nickname, offline', async ({
  page,
  t,
  createMember,
  captureScreenshot,
}) => {
  await createMember({
    page,
    nickname: '주말마다별보러떠나는강원도솔방울캠핑가족',
    role: 'moderator',
  });
  await page.goto('/my');
  await expect(page.getByText(t('account.activity.title'))).toBeVisible();
  await page.context().setOffline(true);
  await captureScreenshot('account-moderator-offline');
});

test.describe('member', () => {
  test.beforeEach(async ({ page, createMember }) => {
    await createMember({ page, nickname: 'emberlight' });
    await page.goto('/my');
    await expect(page.getByText('emberlight')).toBeVisible();
  });

  test('profile', async ({ page, t, captureScreenshot }) => {
    await captureScreenshot('account-member');
    await clickButton(page, t('account.profile.editNickname'));
    await page.getByRole('textbox').fill('Moderator');
    await clickButton(page, t('common.save'));
    await expect(page.getByText(t('errors.nickname_taken'))).toBeVisible();
    await captureScreenshot('account-nickname-taken');
  });

  test('sign-out', async ({ page, t, captureScreenshot }) => {
    await page.getByRole('button', { name: t('account.deletion.title') }).scrollIntoViewIfNeeded();
    await captureScreenshot('account-member-end');
    await failRequests(page, /^\/auth\/session/);
    await clickButton(page, t('account.signOut.action'));
    await captureScreenshot('account-sign-out');
    await clickButton(page, t('account.signOut.confirmation.confirm'));
    await expect(page.getByText(t('account.signOut.failure.title'))).toBeVisible();
    await captureScreenshot('account-sign-out-failed');
  });

  test('deletion', async ({ page, t, captureScreenshot }) => {
    await clickButton(page, t('account.deletion.title'));
    await captureScreenshot('account-delete');
    await page.getByRole('checkbox').click();
    await captureScreenshot('account-delete-content');

    await clickButton(page, t('account.deletion.submit'));
    await failRequests(page, /^\/me$/);
    await clickButton(page, t('account.deletion.confirmation.confirm'));
    await captureScreenshot('account-delete-error');
    await stallRequests(page, /^\/me$/);
    await clickButton(page, t('account.deletion.confirmation.confirm'));
    await captureScreenshot('account-delete-submitting');
  });
});
