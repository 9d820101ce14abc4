import {
  createVacancyAlert,
  fillAlertLimit,
  getDate,
  getSeoulTime,
  setFreeCount,
} from '../support/alerts';
import { MIRROR_LAKE_ID } from '../support/campsites';
import { expect, test } from '../support/fixtures';

async function listPushes(api, userToken) {
  const { items } = await api.get('/dev/pushes');
  return items.filter((push) => push.userToken === userToken);
}

/** Returns a member whose push token equals their nickname. */
async function createMemberWithDevice(createMember, nickname) {
  const member = await createMember({ nickname });
  await member.api.put('/me/push-token', { token: nickname, platform: 'ios', locale: 'en' });
  return member;
}

test.beforeEach(({ setClock }) => setClock(getSeoulTime(0, '12:00')));

test('acceptance check 3: a vacancy sends a push within one poll cycle and shows as triggered', async ({
  page,
  api,
  createMember,
}) => {
  const member = await createMember({ nickname: 'vacancy_watcher', page });
  await page.goto(`/campsites/${MIRROR_LAKE_ID}`);
  await page.getByRole('button', { name: 'Vacancy alert' }).click();
  await expect(page.getByText('Full right now')).toBeVisible();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Alert me when a spot opens' }).click();
  await expect(page.getByText('Alert saved.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('1 of 10')).toBeVisible();
  const [alert] = (await member.api.get('/alerts')).items;

  await setFreeCount(api, alert.checkIn, 2);
  await api.post('/dev/poll');

  await expect(page.getByText('A spot opened at Mirror Lake Camp')).toBeVisible();
  await expect(page.getByText('Triggered')).toBeVisible();
  await setFreeCount(api, alert.checkIn, 0);
});

test('acceptance check 4: a 23:00 vacancy is pushed at 07:00 only if it is still free', async ({
  api,
  createMember,
  setClock,
}) => {
  const [lastingDate, takenDate] = [getDate(40), getDate(41)];
  await createVacancyAlert(await createMemberWithDevice(createMember, 'still_free'), {
    checkIn: lastingDate,
  });
  await createVacancyAlert(await createMemberWithDevice(createMember, 'taken_again'), {
    checkIn: takenDate,
  });

  await setClock(getSeoulTime(0, '23:00'));
  await setFreeCount(api, lastingDate, 1);
  await setFreeCount(api, takenDate, 1);
  await api.post('/dev/poll');
  expect(await listPushes(api, 'still_free')).toHaveLength(0);

  await setFreeCount(api, takenDate, 0);
  await setClock(getSeoulTime(1, '07:00'));
  await api.post('/dev/poll');

  await expect.poll(() => listPushes(api, 'still_free')).toHaveLength(1);
  expect(await listPushes(api, 'taken_again')).toHaveLength(0);
});

test('acceptance check 5: an 11th alert shows an error and is not saved', async ({
  page,
  createMember,
}) => {
  const member = await createMember({ nickname: 'alert_collector', page });
  await fillAlertLimit(member);
  await page.goto(`/campsites/${MIRROR_LAKE_ID}/vacancy-alert`);

  await page.getByRole('button', { name: 'Alert me when a spot opens' }).click();

  await expect(page.getByText('You can keep up to 10 alerts.')).toBeVisible();
  expect((await member.api.get('/alerts')).items).toHaveLength(10);
});

test('acceptance check 6: the opening alert is disabled when the date is not announced', async ({
  page,
}) => {
  await page.goto(`/campsites/${MIRROR_LAKE_ID}`);

  await expect(page.getByText('Opening date not announced.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set opening alert' })).toBeDisabled();
});

test('the dev control page frees the stay of an alert and lists its push', async ({
  page,
  api,
  serverUrl,
  createMember,
}) => {
  const member = await createMemberWithDevice(createMember, 'control_page');
  await createVacancyAlert(member, { checkIn: getDate(50), nights: 2 });
  await page.goto(`${serverUrl}/dev`);

  await page.getByRole('listitem').filter({ hasText: 'control_page' }).getByText('Select').click();
  await page.getByRole('button', { name: 'Set and poll' }).click();

  await expect(page.getByText('2 spots free · to control_page')).toBeVisible();
  expect(await listPushes(api, 'control_page')).toHaveLength(1);
});
