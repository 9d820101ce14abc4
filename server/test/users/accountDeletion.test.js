import { hash, randomUUID } from 'node:crypto';
import { map } from 'lodash-es';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createAccountDeletionJobs } from '../../src/modules/accountDeletion/accountDeletionJobs.js';
import {
  createVacancyAlert,
  listSentPushes,
  pollTimeline,
  registerPushToken,
} from '../support/alertFactories.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { joinChatRoom } from '../support/chatClient.js';
import { createTestMessage } from '../support/chatFactories.js';
import { createTestComment, createTestPost } from '../support/communityFactories.js';
import { createTestPhoto } from '../support/photoFactories.js';
import { requestAs, requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember, signInAs } from '../support/userFactories.js';

setUpTestServer();

const SUBJECT = 'provider-subject-41';
const NICKNAME = 'emberlight';
const PUSH_TOKEN = 'push-token-41';

let member;
let campsite;

beforeEach(async () => {
  member = await signInAs(SUBJECT);
  await requestAs(member).patch('/me').send({ nickname: NICKNAME, hasAcceptedRules: true });
  await registerPushToken(member, { token: PUSH_TOKEN });
  campsite = await createTestCampsite();
});

function deleteAccount(query = {}) {
  return requestAs(member).delete('/me').query(query).expect(204);
}

function runPurgeJobAt(time) {
  testServer.clock.setCurrentTime(time);
  const [purgeJob] = createAccountDeletionJobs(testServer);
  return purgeJob.runJob();
}

async function listItemsAsGuest(path) {
  return (await requestAsGuest().get(path).expect(200)).body.items;
}

/** Returns the names of the tables in which any column of any row contains one of `texts`. */
async function listTablesContaining(texts) {
  const { database } = testServer;
  const tables = await database('pgTables').whereIn('schemaname', ['public', 'graphile_worker']);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const content = JSON.stringify(await database(tablename).withSchema(schemaname));
    if (texts.some((text) => content.includes(text))) tableNames.push(tablename);
  }
  return tableNames;
}

test("ends the member's other sessions", async () => {
  const otherSession = await signInAs(SUBJECT);

  await deleteAccount();

  expect((await requestAs(otherSession).get('/me')).status).toBe(401);
});

test("closes the member's chat socket", async () => {
  const client = await joinChatRoom({ campsiteId: campsite.id, member });

  await deleteAccount();

  expect(await client.waitForCloseCode()).toBe(4401);
});

test('removes the push token at once', async () => {
  await deleteAccount();

  expect(await listTablesContaining([PUSH_TOKEN])).toEqual([]);
});

test('discards a push that was deferred until the morning', async () => {
  const alert = await createVacancyAlert({ member, campsite });
  const otherAlert = await createVacancyAlert({ campsite });
  await pollTimeline(alert, { '2027-05-14T22:55': 0, '2027-05-14T23:00': 2 });

  await deleteAccount();
  await pollTimeline(alert, { '2027-05-15T07:00': 2 });

  expect(map(listSentPushes(), 'userToken')).toEqual([`device-of-${otherAlert.member.nickname}`]);
});

test('signing in again creates a new, empty account', async () => {
  await deleteAccount();

  const newUser = await signInAs(SUBJECT);

  expect(newUser.id).not.toBe(member.id);
  expect(newUser).toMatchObject({ nickname: null, hasAcceptedRules: false });
});

test('frees the nickname', async () => {
  await deleteAccount();

  const response = await requestAs(await createTestMember())
    .patch('/me')
    .send({ nickname: NICKNAME });

  expect(response.status).toBe(200);
});

describe('a suspended member', () => {
  beforeEach(async () => {
    await testServer.userService.setSuspended(testServer.database, member.id, true);
    await deleteAccount();
  });

  test('is still suspended in an account created 27 days later', async () => {
    await runPurgeJobAt('2027-06-10T10:00:00+09:00');

    expect(await signInAs(SUBJECT)).toMatchObject({ nickname: null, isSuspended: true });
  });

  test('starts without the suspension 29 days later', async () => {
    await runPurgeJobAt('2027-06-12T10:00:00+09:00');

    expect((await signInAs(SUBJECT)).isSuspended).toBe(false);
  });

  test('leaves no table with the provider id', async () => {
    expect(await listTablesContaining([SUBJECT])).toEqual([]);
  });
});

describe('a member with a post, a comment and a chat message', () => {
  let photo;
  let post;
  let otherPost;

  beforeEach(async () => {
    photo = await createTestPhoto(member);
    post = await createTestPost({ member, photoIds: [photo.id], body: 'Text of the post' });
    otherPost = await createTestPost();
    await createTestComment({ member, postId: otherPost.id, text: 'Text of the comment' });
    await createTestMessage({ campsiteId: campsite.id, member, text: 'Text of the message' });
  });

  test('leaves them without an author', async () => {
    await deleteAccount();

    expect([
      (await requestAsGuest().get(`/posts/${post.id}`)).body,
      ...(await listItemsAsGuest(`/posts/${otherPost.id}/comments`)),
      ...(await listItemsAsGuest(`/campsites/${campsite.id}/messages`)),
    ]).toMatchObject([
      { author: null, body: 'Text of the post' },
      { author: null, text: 'Text of the comment' },
      { author: null, text: 'Text of the message' },
    ]);
  });

  test('deleteContent removes their text from every table', async () => {
    await deleteAccount({ deleteContent: true });

    expect(await listTablesContaining(['Text of the'])).toEqual([]);
  });

  test("deleteContent removes the post's photo", async () => {
    await deleteAccount({ deleteContent: true });

    expect((await requestAsGuest().get(photo.url)).status).toBe(404);
  });

  test('keeps the account and the post when a later step fails', async () => {
    vi.spyOn(testServer.userService, 'markUserDeleted').mockRejectedValue(
      new Error('connection lost'),
    );

    await requestAs(member).delete('/me').query({ deleteContent: true }).expect(500);

    expect((await requestAs(member).get(`/posts/${post.id}`)).status).toBe(200);
  });

  describe('the purge', () => {
    beforeEach(async () => {
      const agent = requestAs(member);
      await createVacancyAlert({ member, campsite });
      await createTestComment({ postId: post.id });
      await agent.put(`/campsites/${campsite.id}/bookmark`).send({}).expect(200);
      await agent
        .put(`/checklists/${randomUUID()}`)
        .send({
          title: 'Lake weekend',
          order: 0,
          items: [],
          version: 1,
          baseVersion: 0,
          changeId: randomUUID(),
        })
        .expect(204);
      await agent
        .post('/reports')
        .send({ targetType: 'post', targetId: otherPost.id, reason: 'spam' })
        .expect(201);
      await agent.put(`/me/blocks/${otherPost.author.id}`).expect(204);
      await deleteAccount();
      await runPurgeJobAt('2027-05-16T03:41:00+09:00');
    });

    test('leaves no table with the nickname, the provider id or a token', async () => {
      const secrets = [NICKNAME, SUBJECT, PUSH_TOKEN, member.token, hash('sha256', member.token)];

      expect(await listTablesContaining(secrets)).toEqual([]);
    });

    test("leaves the user's id only in the rate limits, which expire by themselves", async () => {
      expect(await listTablesContaining([member.id])).toEqual(['rate_limits']);
    });

    test("keeps the post and the other members' accounts", async () => {
      const posts = await listItemsAsGuest('/posts?kind=board');

      expect(map(posts, 'author')).toEqual([otherPost.author, null]);
    });
  });
});
