import { CLOUD_RIDGE_ID } from '../support/campsites';
import { findPost } from '../support/community';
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

test('suspended member', async ({ page, api, t, createMember, captureScreenshot }) => {
  const { user } = await createMember({ page, nickname: 'loud_speaker' });
  const moderator = await createMember({ nickname: 'night_ranger', role: 'moderator' });
  await moderator.api.put(`/moderation/suspensions/${user.id}`);
  await page.goto('/my');
  await expect(page.getByText(t('account.profile.suspendedTitle'))).toBeVisible();
  await captureScreenshot('account-suspended');

  const { id: postId } = await findPost(api, 'windy ridge');
  const pathsByName = { chat: `/campsites/${CLOUD_RIDGE_ID}/chat`, post: `/posts/${postId}` };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await expect(page.getByText(t('errors.account_suspended'))).toBeVisible();
    await captureScreenshot(`account-suspended-${name}`);
  }
  await page.goto('/community');
  await clickButton(page, t('community.write'));
  await captureScreenshot('account-suspended-compose');
  await moderator.api.delete(`/moderation/suspensions/${user.id}`);
});

test('expired session', async ({ page, t, createMember, captureScreenshot }) => {
  const { api } = await createMember({ page, nickname: 'long_absent' });
  await api.delete('/auth/session');
  await page.goto('/my');
  await expect(page.getByText(t('signIn.reasons.expired'))).toBeVisible();
  await captureScreenshot('account-session-expired');
});

test('unreadable storage', async ({ page, t, captureScreenshot }) => {
  await page.addInitScript(() => localStorage.setItem('pitchlight.checklists', '{'));
  await page.goto('/');
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await captureScreenshot('account-crash');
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

  test('sign-out with an unsynced checklist', async ({ page, t, captureScreenshot }) => {
    await failRequests(page, /^\/checklists\//);
    await clickButton(page, t('account.activity.Checklists'));
    await clickButton(page, t('checklists.new'));
    await clickButton(page, t('checklists.create'));
    await clickButton(page, t('common.back'));
    await clickButton(page, t('common.back'));
    await clickButton(page, t('account.signOut.action'));
    await captureScreenshot('account-sign-out-unsynced');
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
