import { screen } from '@testing-library/react-native';
import { createTestAlert, createTestOpeningAlert, mockAlerts } from '../support/alertFactories';
import { createTestCampsite, createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { setAppState, setOnline } from '../support/fakeDevice';
import { createPage, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';

const TRIGGERED_FIELDS = { status: 'triggered', freeCount: 2, freeZone: 'Deck A' };

async function renderHome(alerts, memberFields) {
  mockAlerts(alerts);
  await renderApp({ member: createTestMember(memberFields) });
}

describe('alerts on Home', () => {
  test('shows status, dates, zone and the last successful check', async () => {
    await renderHome([createTestAlert({ checkIn: '2027-05-30', nights: 2, zone: 'Deck B' })]);

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText('30 May – 1 Jun · Deck B')).toBeOnTheScreen();
    expect(screen.getByText('Full, checked 2 min ago')).toBeOnTheScreen();
  });

  test('counts down to an opening', async () => {
    const campsite = createTestCampsite({ reservationOpensAt: '2027-05-14T15:20:00+09:00' });

    await renderHome([createTestOpeningAlert(campsite)]);

    expect(screen.getByText('5 h 20 min')).toBeOnTheScreen();
  });

  test('warns when the source has been silent for an hour', async () => {
    await renderHome([createTestAlert({ lastCheckedAt: '2027-05-14T09:00:00+09:00' })]);

    expect(screen.getByText(/isn’t reporting these dates/)).toBeOnTheScreen();
  });

  test.each([
    ['denied', true, 1],
    ['granted', false, 1],
    ['granted', true, 0],
  ])(
    'with permission %s and vacancyAlertsOn %s, shows %i "Notifications off" notes',
    async (permissionStatus, vacancyAlertsOn, expectedCount) => {
      fakeAdapters.pushNotifications.setPermission(permissionStatus);

      await renderHome([createTestAlert()], { vacancyAlertsOn });

      expect(screen.queryAllByText('Notifications off.')).toHaveLength(expectedCount);
    },
  );

  test('opens the booking page from a triggered alert', async () => {
    const alert = createTestAlert(TRIGGERED_FIELDS);
    await renderHome([alert]);

    await pressControl('Reserve now');

    expect(screen.getByTestId('web-view')).toHaveProp('source', {
      uri: alert.campsite.reservationUrl,
    });
  });

  test('cancels an alert after a confirmation', async () => {
    const alert = createTestAlert();
    mockServer.onDelete(`/alerts/${alert.id}`).reply(204);
    await renderHome([alert]);
    await pressControl(/^Cancel the alert for Cloud Ridge/);
    mockAlerts([]);

    await pressControl('Cancel alert');

    expect(screen.getByText('Campsite fully booked?')).toBeOnTheScreen();
  });

  test.each([
    ['a push arrives', () => fakeAdapters.pushNotifications.emitEvent('received')],
    [
      'the app returns to the foreground',
      async () => {
        await setAppState('background');
        await setAppState('active');
      },
    ],
    [
      'Home regains the focus',
      async () => {
        await pressControl('Inbox');
        await pressControl('Back');
      },
    ],
  ])('refreshes when %s', async (_description, causeRefresh) => {
    const alert = createTestAlert();
    await renderHome([alert]);
    mockAlerts([{ ...alert, ...TRIGGERED_FIELDS }]);

    await causeRefresh();

    expect(await screen.findByText('Triggered')).toBeOnTheScreen();
  });

  test('shows the stored alerts after an offline restart', async () => {
    await renderHome([createTestAlert()]);
    mockServer.onGet('/alerts').networkError();
    await setOnline(false);

    await restartApp();

    expect(screen.getByText('22 – 24 May · Any zone')).toBeOnTheScreen();
  });

  test('lists past alerts under History', async () => {
    await renderHome([]);
    mockAlerts([createTestAlert({ status: 'expired' })]);

    await pressControl('History');

    expect(listRequests('get', '/alerts').at(-1).params.scope).toBe('past');
    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });
});

describe('inbox', () => {
  const commonFields = {
    actor: null,
    postId: null,
    commentId: null,
    isRead: false,
    createdAt: '2027-05-14T09:00:00+09:00',
  };
  const vacancyItem = {
    ...commonFields,
    id: 'item-1',
    kind: 'vacancy',
    campsite: createTestCampsite(),
    details: { checkIn: '2027-05-22', nights: 2, zone: 'Deck A', freeCount: 2 },
  };
  const replyItem = {
    ...commonFields,
    id: 'item-2',
    kind: 'reply',
    postId: 'post-1',
    commentId: 'comment-1',
    details: { postTitle: 'Pegs for gravel', excerpt: '30 cm forged steel.' },
  };

  beforeEach(async () => {
    fakeAdapters.pushNotifications.setPermission('denied');
    mockServer.onGet('/inbox').reply(200, createPage([vacancyItem, replyItem]));
    mockServer.onGet('/inbox/unread-count').reply(200, { unreadCount: 2 });
    mockServer.onPut(/\/read$/).reply(204);
    await renderHome([]);
    await pressControl('Inbox, 2 unread');
  });

  test('opens the campsite of a vacancy and marks the item as read', async () => {
    await pressControl(/^Unread, 2 spots opened at Cloud Ridge/);

    expect(listRequests('get', `/campsites/${vacancyItem.campsite.id}`)).toHaveLength(1);
    expect(listRequests('put', '/inbox/item-1/read')).toHaveLength(1);
  });

  test("opens the post of a deleted user's reply", async () => {
    await pressControl(/Deleted user replied to your comment/);

    expect(listRequests('get', '/posts/post-1')).toHaveLength(1);
  });

  test('shows an item that arrives while it is open', async () => {
    const commentItem = { ...replyItem, id: 'item-3', details: { excerpt: 'Rock pegs work too.' } };
    mockServer.onGet('/inbox').reply(200, createPage([commentItem, vacancyItem, replyItem]));

    await advanceTime(61_000);

    expect(screen.getByText('Rock pegs work too.')).toBeOnTheScreen();
  });

  test('marks everything as read', async () => {
    mockServer.onGet('/inbox/unread-count').reply(200, { unreadCount: 0 });

    await pressControl('Mark all as read');
    await advanceTime(50);

    expect(screen.queryByText('2 unread')).not.toBeOnTheScreen();
  });
});
