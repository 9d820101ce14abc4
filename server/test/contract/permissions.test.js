import { expect, test } from 'vitest';
import { requestAs, setUpTestServer } from '../support/testServer.js';
import { createTestMember, createTestModerator } from '../support/userFactories.js';
import { OPERATIONS, sendSample } from './operations.js';

setUpTestServer();

const EXPECTED_OUTCOMES = {
  everyone: { guest: 'allowed', owner: 'allowed', otherMember: 'allowed', moderator: 'allowed' },
  members: { guest: 401, owner: 'allowed', otherMember: 'allowed', moderator: 'allowed' },
  owner: { guest: 401, owner: 'allowed', otherMember: 'refused', moderator: 'refused' },
  moderators: { guest: 401, owner: 'refused', otherMember: 'refused', moderator: 'allowed' },
};

const FIRST_SECURITY_REQUIREMENTS = {
  everyone: {},
  members: { member: [] },
  owner: { member: [] },
  moderators: { moderator: [] },
};

/** Sends the operation's sample as `createCaller(owner)`, on resources of a new owner. */
async function getOutcome(operation, createCaller) {
  const owner = await createTestMember();
  const sample = await operation.createSample(owner);
  const { ok, status } = await sendSample(requestAs(await createCaller(owner)), operation, sample);
  if (ok) return 'allowed';
  return [403, 404].includes(status) ? 'refused' : status;
}

test.each(OPERATIONS)('$operationId is open to $access', async (operation) => {
  const outcomes = {
    guest: await getOutcome(operation, () => null),
    owner: await getOutcome(operation, (owner) => owner),
    otherMember: await getOutcome(operation, () => createTestMember()),
    moderator: await getOutcome(operation, createTestModerator),
  };

  expect(outcomes).toEqual(EXPECTED_OUTCOMES[operation.access]);
});

test('openapi.yaml declares the security that each operation enforces', () => {
  for (const { operationId, security, access } of OPERATIONS) {
    expect(security[0] ?? {}, operationId).toEqual(FIRST_SECURITY_REQUIREMENTS[access]);
  }
});
