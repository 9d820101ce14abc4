import { randomUUID } from 'node:crypto';
import { map } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { createVacancyAlert, listInboxItems, pollTimeline } from '../support/alertFactories.js';
import { requestAs, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

let member;
let commenter;

beforeEach(async () => {
  member = await createTestMember();
  commenter = await createTestMember();
});

function addCommentItem(excerpt, fields) {
  return testServer.inboxService.addInboxItem(testServer.database, {
    userId: member.id,
    kind: 'comment',
    actorId: commenter.id,
    details: { postTitle: 'Pegs for gravel', excerpt },
    ...fields,
  });
}

async function getUnreadCount() {
  const { body } = await requestAs(member).get('/inbox/unread-count');
  return body.unreadCount;
}

async function listExcerpts() {
  return map(await listInboxItems(member), 'details.excerpt');
}

test('describes a vacancy with its campsite, stay, zone and count', async () => {
  const alert = await createVacancyAlert({ member, checkIn: '2027-06-04' });

  await pollTimeline(alert, { '2027-05-14T10:05': 2 });

  expect(await listInboxItems(member)).toMatchObject([
    {
      kind: 'vacancy',
      campsite: { name: 'Cloud Ridge' },
      details: { checkIn: '2027-06-04', nights: 1, zone: 'Deck A', freeCount: 2 },
      isRead: false,
    },
  ]);
});

test('pages from the newest item to the oldest', async () => {
  for (const excerpt of ['first', 'second', 'third']) await addCommentItem(excerpt);

  const firstPage = await requestAs(member).get('/inbox?limit=2');
  const lastPage = await requestAs(member).get(`/inbox?cursor=${firstPage.body.nextCursor}`);

  expect(map(firstPage.body.items, 'details.excerpt')).toEqual(['third', 'second']);
  expect(map(lastPage.body.items, 'details.excerpt')).toEqual(['first']);
});

test('marks one item as read', async () => {
  await addCommentItem('first');
  await addCommentItem('second');
  const [item] = await listInboxItems(member);

  await requestAs(member).put(`/inbox/${item.id}/read`).expect(204);

  expect(await getUnreadCount()).toBe(1);
});

test('marks every item as read', async () => {
  await addCommentItem('first');
  await addCommentItem('second');

  await requestAs(member).put('/inbox/read').expect(204);

  expect(await getUnreadCount()).toBe(0);
});

test("does not let a member mark another member's item", async () => {
  await addCommentItem('first');
  const [item] = await listInboxItems(member);

  await requestAs(commenter).put(`/inbox/${item.id}/read`);

  expect(await getUnreadCount()).toBe(1);
});

test('hides the items caused by a blocked user', async () => {
  await addCommentItem('first');

  await testServer.blockService.blockUser(member.id, commenter.id);

  expect(await listExcerpts()).toEqual([]);
  expect(await getUnreadCount()).toBe(0);
});

test('deletes only the items of a deleted comment', async () => {
  const commentId = randomUUID();
  await addCommentItem('deleted', { commentId });
  await addCommentItem('kept', { commentId: randomUUID() });

  await testServer.inboxService.deleteInboxItems(testServer.database, { commentIds: [commentId] });

  expect(await listExcerpts()).toEqual(['kept']);
});

test('deletes items after 90 days', async () => {
  await addCommentItem('old');
  testServer.clock.setCurrentTime('2027-08-13T10:00:00+09:00');
  await addCommentItem('new');

  await testServer.inboxService.deleteOldItems();

  expect(await listExcerpts()).toEqual(['new']);
});
