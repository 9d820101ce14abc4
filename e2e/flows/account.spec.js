import { MIRROR_LAKE_ID } from '../support/campsites';
import { expect, test } from '../support/fixtures';

const checkIn = '2027-08-23';

async function watchCampsite(member, pushToken) {
  await member.api.put('/me/push-token', { token: pushToken, platform: 'ios', locale: 'en' });
  await member.api.post('/alerts', {
    campsiteId: MIRROR_LAKE_ID,
    kind: 'vacancy',
    checkIn,
    nights: 1,
  });
}

test('acceptance check 12: a deleted account is signed out, anonymous and gets no push', async ({
  page,
  api,
  createMember,
  setClock,
}) => {
  await setClock('2027-05-14T10:00:00+09:00');
  const member = await createMember({ page, nickname: 'last_ember' });
  const otherPhoneSession = await createMember({ nickname: 'last_ember' });
  await watchCampsite(otherPhoneSession, 'deleted-member-token');
  await watchCampsite(await createMember({ nickname: 'still_here' }), 'remaining-member-token');
  await member.api.post('/posts', {
    kind: 'board',
    title: 'Farewell',
    body: 'Thanks!',
  });
  await api.post('/dev/poll');

  await page.goto('/my');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(page.getByRole('button').filter({ hasText: 'Farewell' })).toContainText(
    'Deleted user',
  );

  await api.put('/dev/availability', {
    campsiteId: MIRROR_LAKE_ID,
    date: checkIn,
    zone: 'Deck A',
    freeCount: 2,
  });
  await api.post('/dev/poll');
  const pushTokens = (await api.get('/dev/pushes')).items.map((push) => push.userToken);
  expect(pushTokens).toContain('remaining-member-token');
  expect(pushTokens).not.toContain('deleted-member-token');
});
