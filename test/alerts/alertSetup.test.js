import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { createTestAlert, createTestOpeningAlert, mockAlerts } from '../support/alertFactories';
import { createTestCampsite, createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

function mockCampsite(fields) {
  const campsite = createTestCampsite(fields);
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
  return campsite;
}

beforeEach(() => mockAlerts([]));

describe('Vacancy Alert Setup', () => {
  const SUBMIT_LABEL = 'Alert me when a spot opens';
  const getSavedFields = () => listRequests('post', '/alert-batches')[0].body;
  const createNight = (day, zone, freeCount) => ({ date: `2027-05-${day}`, zone, freeCount });

  async function renderSetup({ member = createTestMember(), ...calendarFields } = {}) {
    const { id } = mockCampsite();
    const calendar = { zones: ['A', 'B'], availability: [], isStale: false, ...calendarFields };
    mockServer.onGet(`/campsites/${id}/availability`).reply(200, calendar);
    mockServer.onPost('/alert-batches').reply(201, { items: [] });
    await renderApp({ path: `campsites/${id}/vacancy-alert`, member });
    await advanceTime(50);
  }

  test('saves the chosen check-in date, nights and zone', async () => {
    await renderSetup();

    await pressControl('Friday, 21 May');
    await pressControl('Increase Nights');
    await pressControl('B');
    await pressControl(SUBMIT_LABEL);

    expect(getSavedFields()).toMatchObject({ checkIns: ['2027-05-21'], nights: 2, zone: 'B' });
  });

  test("starts the calendar at Seoul's date, not the phone's", async () => {
    await renderSetup();

    expect(screen.getByLabelText('Thursday, 13 May')).toBeDisabled();
    expect(screen.getByLabelText('Friday, 14 May')).toBeEnabled();
  });

  test('ends the calendar 180 days ahead', async () => {
    await renderSetup();

    for (let month = 5; month < 11; month += 1) await pressControl('Next month');

    expect(screen.getByLabelText('Wednesday, 10 November')).toBeEnabled();
    expect(screen.getByLabelText('Thursday, 11 November')).toBeDisabled();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  test('marks the nights known to be free or full', async () => {
    await renderSetup({ availability: [createNight(21, 'A', 1), createNight(22, 'A', 0)] });

    expect(screen.getByLabelText('Friday, 21 May, Free')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday, 22 May, Full')).toBeOnTheScreen();
  });

  test('calls a stay full when its nights are free in different zones', async () => {
    const zoneA = [createNight(15, 'A', 1), createNight(16, 'A', 0)];
    const zoneB = [createNight(15, 'B', 0), createNight(16, 'B', 1)];
    await renderSetup({ availability: [...zoneA, ...zoneB] });

    await pressControl('Increase Nights');

    expect(screen.getByText('Full right now')).toBeOnTheScreen();
  });

  test('offers Reserve when the stay is already free', async () => {
    await renderSetup({ availability: [createNight(15, 'A', 2)] });

    expect(screen.getByText('2 free right now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reserve')).toBeEnabled();
  });

  test('does not present a stale calendar as current', async () => {
    await renderSetup({ availability: [createNight(15, 'A', 2)], isStale: true });

    expect(screen.getByText('Availability unknown')).toBeOnTheScreen();
  });

  test('saves the following weekends in one request', async () => {
    await renderSetup();

    await pressControl('Also the next 3 weekends', 'switch');
    await pressControl('Decrease Weekends');
    await pressControl('Save 3 alerts');

    expect(getSavedFields().checkIns).toEqual(['2027-05-15', '2027-05-22', '2027-05-29']);
  });

  test('offers only the weekends that fit in the limit', async () => {
    mockAlerts(times(8, () => createTestAlert()));

    await renderSetup();

    expect(screen.getByText('Also the next weekend')).toBeOnTheScreen();
  });

  test('keeps the stay and shows the reason when saving fails', async () => {
    await renderSetup();
    mockServer.onPost('/alert-batches').reply(...createProblemReply(409, 'alert_limit_reached'));

    await pressControl('Friday, 21 May');
    await pressControl(SUBMIT_LABEL);

    expect(screen.getByText(/You can keep up to 10 alerts/)).toBeOnTheScreen();
    expect(screen.getByText('Fri 21 – Sat 22 May')).toBeOnTheScreen();
  });

  test('asks for the notification permission only once the alert is saved', async () => {
    await renderSetup();
    expect(fakeAdapters.pushNotifications.requestPermission).not.toHaveBeenCalled();

    await pressControl(SUBMIT_LABEL);

    expect(fakeAdapters.pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('leads to the system settings when the permission is denied', async () => {
    fakeAdapters.pushNotifications.setPermission('denied');
    await renderSetup();

    await pressControl('Open settings');

    expect(fakeAdapters.systemActions.openSettings).toHaveBeenCalled();
  });

  test("saves a guest's alert after the sign-in", async () => {
    await renderSetup({ member: null });
    await pressControl('Friday, 21 May');

    await pressControl(SUBMIT_LABEL);
    await completeSignIn(createTestMember());
    await advanceTime(50);

    expect(getSavedFields().checkIns).toEqual(['2027-05-21']);
  });
});

describe('Campsite Detail', () => {
  async function renderDetail(campsite) {
    await renderApp({ path: `campsites/${campsite.id}`, member: createTestMember() });
    await advanceTime(50);
  }

  test('disables the vacancy alert, with the reason, when the campsite has no feed', async () => {
    mockServer.onGet(/vacancy-support$/).reply(200, { isSupported: false });

    await renderDetail(mockCampsite());

    expect(screen.getByLabelText('Vacancy alert')).toBeDisabled();
    expect(screen.getByText(/doesn’t share its availability/)).toBeOnTheScreen();
  });

  test('disables the opening alert once booking has opened', async () => {
    await renderDetail(mockCampsite({ reservationOpensAt: '2027-05-10T10:00:00+09:00' }));

    expect(screen.getByText('Booking opened 10 May, 10:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set opening alert')).toBeDisabled();
  });

  test('sets an opening alert', async () => {
    const campsite = mockCampsite({ reservationOpensAt: '2027-06-01T10:00:00+09:00' });
    const alert = createTestOpeningAlert(campsite);
    mockServer.onPost('/alerts', { campsiteId: campsite.id, kind: 'opening' }).reply(201, alert);
    await renderDetail(campsite);
    await pressControl('Set opening alert');
    mockAlerts([alert]);

    await pressControl('Alert me when it opens');

    expect(screen.getByText('Opening alert saved.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Opening alert on. Cancel it')).toBeOnTheScreen();
  });

  test('explains the night hold and offers night reception for a night opening', async () => {
    await renderDetail(mockCampsite({ reservationOpensAt: '2027-06-01T00:00:00+09:00' }));
    await pressControl('Set opening alert');
    expect(screen.getByText(/you won’t hear until 07:00/)).toBeOnTheScreen();

    await pressControl('Night reception', 'switch');

    expect(listRequests('patch', '/me')[0].body).toEqual({ nightAlertsOn: true });
  });
});
