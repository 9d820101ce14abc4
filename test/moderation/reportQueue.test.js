import { screen } from '@testing-library/react-native';
import { createTestMember } from '../support/factories';
import { createPage, createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { createTestModerator, createTestReportCase } from '../support/moderationFactories';
import { pressControl, renderApp } from '../support/renderApp';

function getReviewUrl(reportCase) {
  return `/moderation/report-cases/${reportCase.id}/review`;
}

function listReviews(reportCase) {
  return listRequests('post', getReviewUrl(reportCase)).map((request) => request.body);
}

async function openQueue(reportCase) {
  mockServer
    .onGet('/moderation/report-cases')
    .reply(({ params }) => [
      200,
      createPage(params.status === reportCase.status ? [reportCase] : []),
    ]);
  mockServer.onPost(getReviewUrl(reportCase)).reply(204);
  await renderApp({ path: 'moderation/reports', member: createTestModerator() });
}

describe('access', () => {
  test('shows a moderator the queue lengths in My', async () => {
    mockServer
      .onGet('/moderation/queue-counts')
      .reply(200, { openCaseCount: 4, pendingCorrectionCount: 0 });

    await renderApp({ path: 'my', member: createTestModerator() });

    expect(await screen.findByRole('button', { name: /Report queue/ })).toHaveTextContent(/4/);
  });

  test('shows a member no moderation section in My', async () => {
    await renderApp({ path: 'my', member: createTestMember({ nickname: 'pinecone' }) });

    await screen.findByText('pinecone');
    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
  });

  test('does not request the queue for a member who follows a link to it', async () => {
    await renderApp({ path: 'moderation/reports', member: createTestMember() });

    expect(await screen.findByText('Moderators only')).toBeOnTheScreen();
    expect(listRequests('get', '/moderation/report-cases')).toEqual([]);
  });
});

describe('case', () => {
  test('shows the preceding messages', async () => {
    const context = [{ author: null, text: 'Any pitch left?' }];

    await openQueue(createTestReportCase({ content: { context } }));

    expect(await screen.findByText('Deleted user Any pitch left?')).toBeOnTheScreen();
  });

  test("localizes a reason code and quotes a reporter's own words", async () => {
    const reasons = [
      { reason: 'spam', reportCount: 2 },
      { reason: 'Triple the price', reportCount: 1 },
    ];

    await openQueue(createTestReportCase({ reasons }));

    expect(await screen.findByText('Spam or resale')).toBeOnTheScreen();
    expect(screen.getByText('“Triple the price”')).toBeOnTheScreen();
  });

  test('offers only Dismiss for deleted content', async () => {
    await openQueue({ ...createTestReportCase(), content: null });

    expect(await screen.findByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hide' })).not.toBeOnTheScreen();
  });
});

describe('decision', () => {
  test.each([
    ['Hide', 'hide', false],
    ['Dismiss', 'dismiss', false],
    ['Keep hidden', 'hide', true],
    ['Restore', 'restore', true],
  ])('%s sends %s', async (label, decision, isHidden) => {
    const reportCase = createTestReportCase({ content: { isHidden } });
    await openQueue(reportCase);

    await pressControl(label);

    expect(listReviews(reportCase)).toEqual([{ decision, expectedStatus: 'open' }]);
  });

  test('restores from the snackbar after the case has left the queue', async () => {
    const reportCase = createTestReportCase();
    await openQueue(reportCase);
    mockServer.onGet('/moderation/report-cases').reply(200, createPage([]));
    await pressControl('Hide');
    await screen.findByText('All quiet');

    await pressControl('Restore');

    expect(listReviews(reportCase)[1]).toEqual({ decision: 'restore', expectedStatus: 'hidden' });
  });

  test('restores content that was hidden earlier', async () => {
    const reportCase = createTestReportCase({ status: 'hidden', content: { isHidden: true } });
    await openQueue(reportCase);

    await pressControl('Hidden', 'tab');
    await pressControl('Restore');

    expect(listReviews(reportCase)).toEqual([{ decision: 'restore', expectedStatus: 'hidden' }]);
  });

  test('says when another moderator was faster', async () => {
    const reportCase = createTestReportCase();
    await openQueue(reportCase);
    mockServer
      .onPost(getReviewUrl(reportCase))
      .reply(...createProblemReply(409, 'already_reviewed'));

    await pressControl('Hide');

    expect(await screen.findByText(/Another moderator has already/)).toBeOnTheScreen();
  });
});

describe('suspension', () => {
  test('suspends the author after a confirmation', async () => {
    const reportCase = createTestReportCase();
    mockServer.onPut(`/moderation/suspensions/${reportCase.author.id}`).reply(204);
    await openQueue(reportCase);

    await pressControl('Suspend author');
    await pressControl('Suspend');

    expect(await screen.findByText('reseller is suspended.')).toBeOnTheScreen();
  });

  test('lifts an earlier suspension', async () => {
    const user = { id: 'user-1', nickname: 'reseller', suspendedAt: '2027-05-01T00:00:00.000Z' };
    mockServer.onGet('/moderation/suspensions').reply(200, createPage([user]));
    mockServer.onDelete('/moderation/suspensions/user-1').reply(204);
    await renderApp({ path: 'moderation/suspensions', member: createTestModerator() });

    await pressControl('Lift the suspension of reseller');

    expect(await screen.findByText('reseller can post again.')).toBeOnTheScreen();
  });
});

test('the activity log names the moderator and the time in Seoul', async () => {
  const action = {
    id: 1,
    kind: 'suspend',
    moderator: { id: 'user-1', nickname: 'ranger' },
    user: { id: 'user-2', nickname: 'reseller' },
    changedFields: [],
    createdAt: '2027-05-13T15:30:00.000Z',
  };
  mockServer.onGet('/moderation/actions').reply(200, createPage([action]));

  await renderApp({ path: 'moderation/log', member: createTestModerator() });

  expect(await screen.findByText('Suspended reseller')).toBeOnTheScreen();
  expect(screen.getByText('ranger · 14 May 2027, 00:30')).toBeOnTheScreen();
});
