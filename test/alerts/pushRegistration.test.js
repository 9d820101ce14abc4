import { screen } from '@testing-library/react-native';
import { createTestAlert, mockAlerts } from '../support/alertFactories';
import { createTestCampsite, createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { setAppState, setDeviceLanguage } from '../support/fakeDevice';
import { listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

let pushNotifications;

const listRegistrations = () => listRequests('put', '/me/push-token').map(({ body }) => body);

async function renderAsMember(path) {
  await renderApp({ path, member: createTestMember() });
  await advanceTime(50);
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(50);
  await advanceTime(50);
}

beforeEach(() => {
  pushNotifications = fakeAdapters.pushNotifications;
  pushNotifications.setPermission('granted');
  mockServer.onPut('/me/push-token').reply(204);
  mockServer.onDelete('/me/push-token').reply(204);
});

test('registers the device token with the language of the app', async () => {
  setDeviceLanguage('ko');

  await renderAsMember();

  expect(listRegistrations().at(-1)).toEqual({
    token: 'device-token',
    platform: 'ios',
    locale: 'ko',
  });
});

test('registers no token for a guest', async () => {
  await renderApp();
  await advanceTime(50);

  expect(listRegistrations()).toEqual([]);
});

test('registers the token when the member turns notifications on', async () => {
  pushNotifications.setPermission('undetermined', 'granted');
  await renderAsMember('my');
  expect(pushNotifications.createChannels).toHaveBeenLastCalledWith([
    { id: 'vacancy', name: 'Vacancy alerts' },
    { id: 'opening', name: 'Opening alerts' },
  ]);

  await pressControl('Turn on');
  await advanceTime(50);

  expect(listRegistrations()).toHaveLength(1);
});

test('registers a rotated token without requesting it again', async () => {
  await renderAsMember();
  pushNotifications.getDeviceToken.mockClear();

  await pushNotifications.emitEvent('token', { token: 'rotated-token', platform: 'ios' });
  await advanceTime(50);
  await advanceTime(50);

  expect(listRegistrations().at(-1).token).toBe('rotated-token');
  expect(pushNotifications.getDeviceToken).not.toHaveBeenCalled();
});

test('retries a failed registration', async () => {
  mockServer.onPut('/me/push-token').reply(503);
  await renderAsMember();

  await advanceTime(16_000);

  expect(listRegistrations()).toHaveLength(2);
});

test('removes the token when the permission is revoked in the system settings', async () => {
  await renderAsMember();

  pushNotifications.setPermission('denied');
  await returnToForeground();

  expect(listRequests('delete', '/me/push-token')).toHaveLength(1);
});

test('keeps the registered token when reading it fails later', async () => {
  await renderAsMember();

  pushNotifications.getDeviceToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  await returnToForeground();

  expect(listRequests('delete', '/me/push-token')).toEqual([]);
});

test('shows "Notifications off" in a build that cannot get a token', async () => {
  pushNotifications.getDeviceToken.mockRejectedValue(new Error('No push credentials'));

  await renderAsMember('my');

  expect(screen.getByText('Notifications off.')).toBeOnTheScreen();
});

test('opens the campsite of a tapped push, with Reserve one tap away', async () => {
  const campsite = createTestCampsite();
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
  await renderAsMember();

  await pushNotifications.emitEvent('tap', { campsiteId: campsite.id });

  expect(await screen.findByLabelText('Reserve')).toBeOnTheScreen();
});

test('shows the dates and zone to book on the campsite of a tapped push', async () => {
  const alert = createTestAlert({ status: 'triggered', freeCount: 2, freeZone: 'Deck A' });
  mockServer.onGet(`/campsites/${alert.campsiteId}`).reply(200, alert.campsite);
  await renderAsMember('my');
  mockAlerts([alert]);

  await pushNotifications.emitEvent('tap', { campsiteId: alert.campsiteId });

  expect(await screen.findByText('22 – 24 May · Deck A')).toBeOnTheScreen();
});

test.each([
  ['Vacancy alerts', { vacancyAlertsOn: false }],
  ['Opening alerts', { openingAlertsOn: false }],
  ['Night reception', { nightAlertsOn: true }],
])('saves the setting "%s"', async (label, expectedChanges) => {
  await renderAsMember('my');

  await pressControl(label, 'switch');

  expect(listRequests('patch', '/me')[0].body).toEqual(expectedChanges);
});

test('reverts a setting that could not be saved', async () => {
  mockServer.onPatch('/me').networkError();
  await renderAsMember('my');

  await pressControl('Night reception', 'switch');

  expect(screen.getByLabelText('Night reception')).not.toBeChecked();
  expect(screen.getByText(/We can’t reach Pitchlight/)).toBeOnTheScreen();
});
