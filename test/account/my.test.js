import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestMember } from '../support/factories';
import { setAppState, setLocationPermission } from '../support/fakeDevice';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

const member = createTestMember({ nickname: 'pinecone' });

async function submitNickname(nickname) {
  await renderApp({ path: 'my', member });
  await pressControl('Change nickname');
  await enterText('Nickname', nickname);
  await pressControl('Save');
}

test("a guest has checklists but none of a member's rows", async () => {
  await renderApp({ path: 'my' });

  expect(screen.getByRole('button', { name: 'Checklists' })).toBeOnTheScreen();
  expect(screen.queryByText(/My posts|Blocked users|Sign out|Delete account/)).toBeNull();
});

test('a user who has not chosen a nickname can sign out', async () => {
  await renderApp({ path: 'my', member: createTestMember({ nickname: null }) });

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('tells a suspended member so', async () => {
  await renderApp({ path: 'my', member: createTestMember({ isSuspended: true }) });

  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
});

describe('nickname', () => {
  test('shows the saved nickname', async () => {
    mockServer.onPatch('/me', { nickname: '솔방울' }).reply(200, { ...member, nickname: '솔방울' });

    await submitNickname(' 솔방울 ');

    expect(screen.getByText('솔방울')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Nickname')).toBeNull();
  });

  test('refuses 21 characters without a request', async () => {
    await submitNickname('a'.repeat(21));

    expect(screen.getByText('Use at most 20 characters.')).toBeOnTheScreen();
    expect(listRequests('patch', '/me')).toEqual([]);
  });

  test.each([
    [409, 'nickname_taken', 'That nickname is taken. Try another.'],
    [500, 'internal_error', 'Something went wrong on our side. Please try again.'],
  ])('keeps the input after %i %s', async (status, code, expectedMessage) => {
    mockServer.onPatch('/me').reply(...createProblemReply(status, code));

    await submitNickname('ridgewalker');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('ridgewalker');
  });
});

test('keeps the selected language after a restart', async () => {
  await renderApp({ path: 'my' });
  await pressControl(/^Language/);
  await pressControl('한국어');

  await restartApp({ path: 'my' });

  expect(screen.getByText('나의 캠핑')).toBeOnTheScreen();
});

test('updates a permission status on return from the system settings', async () => {
  setLocationPermission('denied');
  await renderApp({ path: 'my' });
  await pressControl('Permissions');
  expect(screen.getByRole('listitem', { name: /Location/ })).toHaveTextContent(/Off$/);

  await setAppState('background');
  setLocationPermission('granted');
  await setAppState('active');

  expect(screen.getByRole('listitem', { name: /Location/ })).toHaveTextContent(/Allowed$/);
});

test.each([
  ['Community rules', 'Leave no trace'],
  ['Privacy', 'Your location'],
  ['Credits', 'Korea Tourism Organization'],
])('the row %s opens its page', async (rowTitle, expectedText) => {
  await renderApp({ path: 'my' });

  await pressControl(rowTitle);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('support contact', () => {
  test("opens an email to the operator's address", async () => {
    mockServer.onGet('/support-contact').reply(200, { email: 'help@pitchlight.example' });
    await renderApp({ path: 'my' });

    await pressControl(/^Contact support/);
    await pressControl(/^Send an email/);

    expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@pitchlight.example');
  });

  test('is absent when the operator has set none', async () => {
    mockServer.onGet('/support-contact').reply(200, { email: null });

    await renderApp({ path: 'my' });

    expect(screen.queryByText('Contact support')).toBeNull();
  });
});
