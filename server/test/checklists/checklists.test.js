import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { requestAs, setUpTestServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

const CHECKLIST_ID = randomUUID();
const CHANGE_ID = randomUUID();
let member;

beforeEach(async () => {
  member = await createTestMember();
});

function createTestItem(fields) {
  const defaults = { label: 'Tent', qty: 1, category: 'shelter', checked: false, order: 0 };
  return { id: randomUUID(), ...defaults, ...fields };
}

function putChecklist({ id = CHECKLIST_ID, owner = member, ...fields } = {}) {
  const defaults = { title: 'Lake weekend', order: 0, items: [], version: 1, baseVersion: 0 };
  return requestAs(owner)
    .put(`/checklists/${id}`)
    .send({ ...defaults, changeId: randomUUID(), ...fields });
}

function deleteChecklist({ owner = member, baseVersion, changeId = randomUUID() }) {
  return requestAs(owner).delete(`/checklists/${CHECKLIST_ID}`).query({ baseVersion, changeId });
}

async function listChecklists(owner = member) {
  const response = await requestAs(owner).get('/checklists').expect(200);
  return response.body.items;
}

test('stores a checklist with its items unchanged', async () => {
  const items = [createTestItem({ label: '<b>데크 팩</b> ⛺', qty: 12, checked: true })];

  await putChecklist({ items, version: 3 }).expect(204);

  expect(await listChecklists()).toMatchObject([{ id: CHECKLIST_ID, items, version: 3 }]);
});

test('lists checklists by their order', async () => {
  await putChecklist({ id: randomUUID(), title: 'Second', order: -1_800_000_000_000 });
  await putChecklist({ id: randomUUID(), title: 'First', order: -1_800_000_000_000.5 });

  expect(await listChecklists()).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});

test('replaces a checklist whose stored version is baseVersion', async () => {
  await putChecklist({ version: 1 });

  await putChecklist({ title: 'Renamed', baseVersion: 1, version: 2 }).expect(204);

  expect(await listChecklists()).toMatchObject([{ title: 'Renamed', version: 2 }]);
});

test('accepts only one of two concurrent changes to the same version', async () => {
  await putChecklist({ version: 1 });

  const responses = await Promise.all(times(2, () => putChecklist({ baseVersion: 1, version: 2 })));

  expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
});

test('keeps the stored checklist on a conflict', async () => {
  await putChecklist({ title: 'From the tablet', version: 2 });

  const response = await putChecklist({ title: 'From the phone', baseVersion: 1, version: 9 });

  expect(response.body.code).toBe('version_conflict');
  expect(await listChecklists()).toMatchObject([{ title: 'From the tablet' }]);
});

test('stores a repeated upload once', async () => {
  await putChecklist({ changeId: CHANGE_ID });

  await putChecklist({ changeId: CHANGE_ID }).expect(204);

  expect(await listChecklists()).toHaveLength(1);
});

test('accepts further edits of a change whose response was lost', async () => {
  await putChecklist({ changeId: CHANGE_ID, baseVersion: 0, version: 1 });

  await putChecklist({ changeId: CHANGE_ID, baseVersion: 0, version: 2, title: 'Renamed' });

  expect(await listChecklists()).toMatchObject([{ title: 'Renamed' }]);
});

test('ignores an upload that arrives after a later one of the same change', async () => {
  await putChecklist({ changeId: CHANGE_ID, version: 2, title: 'Later' });

  await putChecklist({ changeId: CHANGE_ID, version: 1, title: 'Earlier' }).expect(204);

  expect(await listChecklists()).toMatchObject([{ title: 'Later' }]);
});

test('reports a conflict for an edit of a deleted checklist', async () => {
  await putChecklist({ version: 1 });
  await deleteChecklist({ baseVersion: 1 });

  const response = await putChecklist({ baseVersion: 1, version: 2 });

  expect(response.body.code).toBe('version_conflict');
});

test('deletes a checklist idempotently', async () => {
  await putChecklist({ version: 1 });

  await deleteChecklist({ baseVersion: 1 }).expect(204);
  await deleteChecklist({ baseVersion: 1 }).expect(204);

  expect(await listChecklists()).toEqual([]);
});

test('does not delete a checklist that another device has changed', async () => {
  await putChecklist({ version: 2 });

  const response = await deleteChecklist({ baseVersion: 1 });

  expect(response.body.code).toBe('version_conflict');
  expect(await listChecklists()).toHaveLength(1);
});

test("does not list another member's checklists", async () => {
  await putChecklist();

  expect(await listChecklists(await createTestMember())).toEqual([]);
});

test("does not replace another member's checklist", async () => {
  await putChecklist({ title: 'Mine', version: 1 });

  await putChecklist({ owner: await createTestMember(), baseVersion: 1, version: 2 });

  expect(await listChecklists()).toMatchObject([{ title: 'Mine' }]);
});

test("does not delete another member's checklist", async () => {
  await putChecklist({ version: 1 });

  await deleteChecklist({ owner: await createTestMember(), baseVersion: 1 });

  expect(await listChecklists()).toHaveLength(1);
});

test('returns 409 for the 31st checklist', async () => {
  await Promise.all(times(30, () => putChecklist({ id: randomUUID() })));

  const response = await putChecklist();

  expect(response.body.code).toBe('checklist_limit_reached');
});

test('accepts 200 items with the longest labels', async () => {
  const items = times(200, (order) => createTestItem({ label: '🏕'.repeat(60), order }));

  const response = await putChecklist({ items });

  expect(response.status).toBe(204);
});

test.each([
  ['an empty label', { items: [createTestItem({ label: '' })] }],
  ['a label of 61 characters', { items: [createTestItem({ label: 'a'.repeat(61) })] }],
  ['qty 0', { items: [createTestItem({ qty: 0 })] }],
  ['qty 100', { items: [createTestItem({ qty: 100 })] }],
  ['duplicate item ids', { items: Array(2).fill(createTestItem()) }],
  ['201 items', { items: times(201, () => createTestItem()) }],
  ['a version equal to baseVersion', { baseVersion: 1, version: 1 }],
])('returns 400 for %s', async (_description, fields) => {
  const response = await putChecklist(fields);

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
});
