import {
  createVacancyAlert,
  fillAlertLimit,
  getDate,
  getSeoulTime,
  setFreeCount,
  setPushPermission,
} from '../support/alerts';
import {
  CLOUD_RIDGE_ID,
  MIRROR_LAKE_ID,
  STARFIELD_PLATEAU_ID,
  SUNSET_PINES_ID,
} from '../support/campsites';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const SETUP_PATH = `/campsites/${MIRROR_LAKE_ID}/vacancy-alert`;

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function findLongestNamedCampsite(api) {
  const { items } = await api.get('/campsites?limit=100');
  const bookableCampsites = items.filter((campsite) => campsite.reservationUrl);
  return bookableCampsites.sort((first, second) => second.name.length - first.name.length)[0];
}

async function createTriggeredAlert(api, member, dayOffset, campsiteId = MIRROR_LAKE_ID) {
  await createVacancyAlert(member, { campsiteId, checkIn: getDate(dayOffset) });
  await setFreeCount(api, getDate(dayOffset), 2, campsiteId);
  await api.post('/dev/poll');
}

test.beforeEach(({ setClock }) => setClock(getSeoulTime(0, '12:00')));

test('alerts on Home', async ({ page, api, t, createMember, captureScreenshot }) => {
  const member = await createMember({ nickname: 'alerts_home', page });
  await createVacancyAlert(member, { campsiteId: CLOUD_RIDGE_ID, checkIn: getDate(22), nights: 2 });
  await member.api.post('/alerts', { campsiteId: SUNSET_PINES_ID, kind: 'opening' });
  await createTriggeredAlert(api, member, 9);
  await setPushPermission(page, 'granted');
  await page.goto('/');
  await expect(page.getByText(t('alerts.reserveNow'))).toBeVisible();
  await captureScreenshot('alerts-home');

  await page.context().setOffline(true);
  await captureScreenshot('alerts-home-offline');

  const cancelLabel = new RegExp(t('alerts.cancel.label', { name: 'Cloud Ridge', subject: '.*' }));
  await pressButton(page, cancelLabel);
  await captureScreenshot('alerts-cancel');
});

test('alerts with notes', async ({ page, api, t, createMember, captureScreenshot }) => {
  const member = await createMember({ nickname: 'alerts_notes', page });
  await createTriggeredAlert(api, member, 30, (await findLongestNamedCampsite(api)).id);
  await member.api.post('/alerts', { campsiteId: CLOUD_RIDGE_ID, kind: 'opening' });
  await page.clock.setSystemTime(getSeoulTime(0, '13:05'));
  await page.goto('/');
  await expect(page.getByText(t('alerts.check.overdue'))).toBeVisible();
  await captureScreenshot('alerts-home-notes');
});

test('a push and its campsite', async ({ page, api, t, createMember, captureScreenshot }) => {
  const member = await createMember({ nickname: 'alerts_push', page });
  await setPushPermission(page, 'granted');
  const deviceResponses = [/push-token$/, /pushes$/].map((url) => page.waitForResponse(url));
  await page.goto('/my');
  await Promise.all(deviceResponses);
  await page.getByText(t('alerts.settings.nightAlertsOn.off')).scrollIntoViewIfNeeded();
  await captureScreenshot('alerts-settings');

  await createTriggeredAlert(api, member, 33);
  await pressButton(page, /Mirror Lake Camp/);
  await expect(page.getByText(t('alerts.reserveNow'))).toBeVisible();
  await captureScreenshot('alerts-detail-triggered');
});

test('a campsite without a feed or an opening date', async ({ page, t, captureScreenshot }) => {
  await page.goto(`/campsites/${STARFIELD_PLATEAU_ID}`);
  await page.getByText(t('errors.vacancy_alerts_unsupported')).scrollIntoViewIfNeeded();
  await captureScreenshot('alerts-detail-unsupported');
});

test('vacancy alert setup', async ({ page, api, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'alerts_setup', page });
  for (const dayOffset of [10, 11, 12, 17, 18]) await setFreeCount(api, getDate(dayOffset), 3);
  await page.goto(SETUP_PATH);
  await pressButton(page, t('common.increase', { label: t('alerts.setup.nights') }));
  await captureScreenshot('alerts-setup');

  await page.getByRole('switch').first().click();
  await page.getByText(t('alerts.settings.nightAlertsOn.off')).scrollIntoViewIfNeeded();
  await captureScreenshot('alerts-setup-weekends');

  await stallRequests(page, /^\/alert-batches/);
  await pressButton(page, t('alerts.setup.save', { count: 4 }));
  await captureScreenshot('alerts-setup-submitting');
});

test('setup of a free stay, as a guest', async ({ page, api, t, captureScreenshot }) => {
  for (let dayOffset = 1; dayOffset <= 7; dayOffset += 1) {
    await setFreeCount(api, getDate(dayOffset), 2, SUNSET_PINES_ID);
  }
  await setPushPermission(page, 'denied');
  await page.goto(`/campsites/${SUNSET_PINES_ID}/vacancy-alert`);
  await expect(page.getByText(t('alerts.setup.alreadyFree'))).toBeVisible();
  await captureScreenshot('alerts-setup-free');

  await page.getByRole('button', { name: t('common.openSettings') }).scrollIntoViewIfNeeded();
  await captureScreenshot('alerts-setup-permission-denied');

  await page.context().setOffline(true);
  await captureScreenshot('alerts-setup-offline');
});

test('setup at the limit, without a calendar', async ({
  page,
  t,
  createMember,
  captureScreenshot,
}) => {
  await fillAlertLimit(await createMember({ nickname: 'alerts_limit', page }));
  await failRequests(page, /\/availability$/);
  await page.goto(SETUP_PATH);
  await pressButton(page, t('alerts.setup.submit'));
  await expect(page.getByText(t('errors.alert_limit_reached'))).toBeVisible();
  await captureScreenshot('alerts-setup-limit');
});

test('opening alert', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'alerts_opening', page });
  await page.goto(`/campsites/${CLOUD_RIDGE_ID}`);
  await pressButton(page, t('alerts.opening.setLabel'));
  await expect(page.getByText(t('alerts.opening.submit'))).toBeInViewport({ ratio: 1 });
  await captureScreenshot('alerts-opening-sheet');

  await pressButton(page, t('alerts.opening.submit'));
  await expect(page.getByLabel(t('alerts.opening.cancelLabel'))).toBeVisible();
  await expect(page.getByText(t('alerts.opening.submit'))).toBeHidden();
  await captureScreenshot('alerts-opening-set');
});

test('opening at night', async ({ page, api, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'alerts_night', page });
  const campsite = await api.get(`/campsites/${CLOUD_RIDGE_ID}`);
  await page.route(`//localhost:4000/campsites/${CLOUD_RIDGE_ID}`, (route) =>
    route.fulfill({
      json: { ...campsite, reservationOpensAt: getSeoulTime(5, '00:00') },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await setPushPermission(page, 'granted');
  await page.goto(`/campsites/${CLOUD_RIDGE_ID}`);
  await pressButton(page, t('alerts.opening.setLabel'));
  await expect(page.getByText(t('alerts.opening.submit'))).toBeInViewport({ ratio: 1 });
  await captureScreenshot('alerts-opening-night');
});

test('inbox', async ({ page, api, t, createMember, setClock, captureScreenshot }) => {
  const member = await createMember({ nickname: 'alerts_inbox', page });
  const commenter = await createMember({ nickname: 'ember_and_ash' });
  await member.api.post('/alerts', { campsiteId: SUNSET_PINES_ID, kind: 'opening' });
  await createTriggeredAlert(api, member, 31, (await findLongestNamedCampsite(api)).id);
  await setClock(getSeoulTime(2, '10:00'));
  await api.post('/dev/poll');
  await member.api.put('/inbox/read');
  const post = await member.api.post('/posts', {
    kind: 'board',
    title: 'Pegs for gravel?',
    body: 'Mine bend.',
  });
  await commenter.api.post(`/posts/${post.id}/comments`, {
    text: '30 cm forged steel, and a proper hammer.',
  });
  await setClock(getSeoulTime(2, '10:40'));
  await createTriggeredAlert(api, member, 32);
  await page.goto('/inbox');
  await expect(page.getByText('30 cm forged steel')).toBeVisible();
  await expect(page.getByLabel(t('inbox.markAllRead'))).toBeVisible();
  await captureScreenshot('alerts-inbox');
  await member.api.delete(`/posts/${post.id}`);
});

test('past alerts', async ({ page, api, t, createMember, setClock, captureScreenshot }) => {
  const member = await createMember({ nickname: 'alerts_past', page });
  const { id: campsiteId } = await findLongestNamedCampsite(api);
  const cancelledAlert = await member.api.post('/alerts', {
    campsiteId: CLOUD_RIDGE_ID,
    kind: 'opening',
  });
  await member.api.delete(`/alerts/${cancelledAlert.id}`);
  await createVacancyAlert(member, { campsiteId, checkIn: getDate(0), nights: 2 });
  await createVacancyAlert(member, { checkIn: getDate(0), zone: 'Lawn' });
  await setClock(getSeoulTime(1, '12:00'));
  await api.post('/dev/poll');
  await page.goto('/past-alerts');
  await expect(page.getByText(t('alerts.statuses.cancelled'))).toBeVisible();
  await captureScreenshot('alerts-past');
});

const DATA_SCREENS = [
  { name: 'home', path: '/', apiPath: /^\/alerts/ },
  { name: 'setup', path: SETUP_PATH, apiPath: /^\/campsites\// },
  { name: 'inbox', path: '/inbox', apiPath: /^\/inbox/ },
  { name: 'past', path: '/past-alerts', apiPath: /^\/alerts/ },
];

for (const { name, path, apiPath } of DATA_SCREENS) {
  test(`${name} without content`, async ({ page, createMember, captureScreenshot }) => {
    async function captureState(stateName) {
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await captureScreenshot(`alerts-${name}-${stateName}`);
      // Leaving the app first keeps a stalled request from completing and being stored.
      await page.goto('/metadata.json');
      await page.unrouteAll();
    }

    await createMember({ nickname: 'alerts_newcomer', page });
    await stallRequests(page, apiPath);
    await captureState('loading');
    await failRequests(page, apiPath);
    await captureState('error');
    await captureState('empty');
    await page.evaluate(() => localStorage.clear());
    await captureState('guest');
  });
}

test('dev control page', async ({ page, serverUrl, captureScreenshot }) => {
  await page.setViewportSize({ width: 1200, height: 1000 });
  await page.goto(`${serverUrl}/dev`);
  await captureScreenshot('alerts-dev-controls');
});
