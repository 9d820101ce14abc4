import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { map, times } from 'lodash-es';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_FEED_BYTE_COUNT } from '../../src/adapters/bookingSource/feedHttpClient.js';
import { HostBusyError, MAX_TASKS_PER_HOST } from '../../src/adapters/bookingSource/hostLimiter.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import {
  createCampsiteWithFeeds,
  createICalendar,
  createTestFeedSource,
} from '../support/feedFactories.js';
import { startLocalHttpServer } from '../support/localHttpServer.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const DATES = ['2027-06-04', '2027-06-05'];
const FREE_NIGHT = { date: '2027-06-04', zone: '데크 A', freeCount: 2 };
const JSON_BODY = JSON.stringify({ availability: [FREE_NIGHT] });
const FULL_CALENDAR = createICalendar(['DTSTART;VALUE=DATE:20270101', 'DURATION:P52W']);
const UNREADABLE_MESSAGE = "None of the campsite's 1 feeds could be read";

function createHandler(body) {
  return vi.fn((_request, response) => response.end(body));
}

function createRedirectHandler(location) {
  return vi.fn((_request, response) => response.writeHead(302, { location }).end());
}

async function readFeeds(feeds, sourceOptions) {
  const campsite = await createCampsiteWithFeeds(feeds);
  return createTestFeedSource(sourceOptions).getAvailability(campsite.id, DATES);
}

async function readJsonFeed(handleRequest, sourceOptions) {
  const url = await startLocalHttpServer(handleRequest);
  return readFeeds([{ kind: 'json', url }], sourceOptions);
}

/** Serves each body at its Seoul time on 14 May, and returns the first night's freeCount for each. */
async function readCalendarTimeline(bodyByTime) {
  const handleRequest = vi.fn();
  const url = await startLocalHttpServer(handleRequest);
  const campsite = await createCampsiteWithFeeds([{ kind: 'icalendar', url, zone: 'A' }]);
  const freeCounts = [];
  for (const [time, body] of Object.entries(bodyByTime)) {
    handleRequest.mockImplementation(createHandler(body));
    testServer.clock.setCurrentTime(`2027-05-14T${time}+09:00`);
    const [night] = await createTestFeedSource().getAvailability(campsite.id, DATES);
    freeCounts.push(night.freeCount);
  }
  return freeCounts;
}

test('supports only a campsite that has a feed', async () => {
  const withFeed = await createCampsiteWithFeeds([{ kind: 'json', url: 'https://feeds.example' }]);
  const withoutFeed = await createTestCampsite();

  expect(await createTestFeedSource().supportsCampsite(withFeed.id)).toBe(true);
  expect(await createTestFeedSource().supportsCampsite(withoutFeed.id)).toBe(false);
});

test('returns the nights of a JSON feed, and nothing for an omitted night', async () => {
  expect(await readJsonFeed(createHandler(JSON_BODY))).toEqual([FREE_NIGHT]);
});

test("adds the date range to a JSON feed's own query", async () => {
  const handleRequest = createHandler(JSON_BODY);
  const url = `${await startLocalHttpServer(handleRequest)}/feed?key=1`;

  await readFeeds([{ kind: 'json', url }]);

  expect(handleRequest.mock.calls[0][0].url).toBe('/feed?key=1&from=2027-06-04&to=2027-06-05');
});

test.each([
  ['null', 'null'],
  ['HTML', '<html></html>'],
  ['a negative count', JSON.stringify({ availability: [{ ...FREE_NIGHT, freeCount: -1 }] })],
  ['more than the size limit', JSON_BODY.padEnd(MAX_FEED_BYTE_COUNT + 1)],
])('rejects when a JSON feed returns %s', async (_description, body) => {
  await expect(readJsonFeed(createHandler(body))).rejects.toThrow(UNREADABLE_MESSAGE);
});

test('applies the size limit after decompression', async () => {
  const body = gzipSync(JSON_BODY.padEnd(MAX_FEED_BYTE_COUNT + 1));
  const sendGzip = (_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body);

  await expect(readJsonFeed(sendGzip)).rejects.toThrow(UNREADABLE_MESSAGE);
});

test('times out on a body that never ends', async () => {
  const request = readJsonFeed((_request, response) => response.write('{'), {
    requestTimeoutMs: 100,
  });

  await expect(request).rejects.toThrow(UNREADABLE_MESSAGE);
});

test('a failed pitch leaves its zone free where another is free, and unknown elsewhere', async () => {
  const calendar = createICalendar(['DTSTART;VALUE=DATE:20270605']);
  const urls = [
    await startLocalHttpServer(createHandler(calendar)),
    await startLocalHttpServer((_request, response) => response.writeHead(503).end()),
  ];

  const availability = await readFeeds(urls.map((url) => ({ kind: 'icalendar', url, zone: 'A' })));

  expect(map(availability, 'freeCount')).toEqual([1, null]);
});

test('treats an empty calendar as unknown until it has been empty for two hours', async () => {
  const freeCounts = await readCalendarTimeline({
    '10:00': FULL_CALENDAR,
    '10:05': createICalendar(),
    '12:04': createICalendar(),
    '12:05': createICalendar(),
  });

  expect(freeCounts).toEqual([0, null, null, 1]);
});

test('restarts the two hours when the events come back', async () => {
  const freeCounts = await readCalendarTimeline({
    '10:00': createICalendar(),
    '11:00': FULL_CALENDAR,
    '12:30': createICalendar(),
  });

  expect(freeCounts).toEqual([null, 0, null]);
});

test.each(['json', 'icalendar'])('logs neither URL nor body of a failed %s feed', async (kind) => {
  const logger = { warn: vi.fn() };
  const url = `${await startLocalHttpServer(createHandler('Guest Minji'))}/?key=secret`;

  await expect(readFeeds([{ kind, url, zone: 'A' }], { logger })).rejects.toThrow();

  expect(logger.warn).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(logger.warn.mock.calls)).not.toMatch(/Minji|secret/);
});

test.each(['127.0.0.1', 'localhost'])('does not connect to %s by default', async (hostname) => {
  const handleRequest = createHandler(JSON_BODY);
  const url = (await startLocalHttpServer(handleRequest)).replace('127.0.0.1', hostname);

  await expect(readFeeds([{ kind: 'json', url }], { allowedAddresses: [] })).rejects.toThrow();

  expect(handleRequest).not.toHaveBeenCalled();
});

test('follows a redirect to an allowed address', async () => {
  const targetUrl = await startLocalHttpServer(createHandler(JSON_BODY));

  expect(await readJsonFeed(createRedirectHandler(targetUrl))).toEqual([FREE_NIGHT]);
});

// macOS configures only 127.0.0.1 of the loopback range.
test.skipIf(process.platform === 'darwin')('refuses a redirect to a private address', async () => {
  const handleTargetRequest = createHandler(JSON_BODY);
  const target = createServer(handleTargetRequest).listen(0, '127.0.0.2');
  onTestFinished(() => target.close());
  await once(target, 'listening');
  const sendRedirect = createRedirectHandler(`http://127.0.0.2:${target.address().port}`);

  await expect(readJsonFeed(sendRedirect)).rejects.toThrow(UNREADABLE_MESSAGE);

  expect(sendRedirect).toHaveBeenCalled();
  expect(handleTargetRequest).not.toHaveBeenCalled();
});

test('ignores the proxy environment variables', async () => {
  const handleProxyRequest = createHandler(JSON_BODY);
  onTestFinished(() => vi.unstubAllEnvs());
  vi.stubEnv('http_proxy', await startLocalHttpServer(handleProxyRequest));
  vi.stubEnv('no_proxy', undefined);
  vi.stubEnv('NO_PROXY', undefined);

  await readJsonFeed(createHandler(JSON_BODY));

  expect(handleProxyRequest).not.toHaveBeenCalled();
});

test('limits the concurrent checks of a hanging host, and refuses the next as busy', async () => {
  const leaveUnanswered = vi.fn();
  const url = await startLocalHttpServer(leaveUnanswered);
  const campsite = await createCampsiteWithFeeds([{ kind: 'json', url }]);
  const source = createTestFeedSource();

  const checks = times(MAX_TASKS_PER_HOST + 1, () => source.getAvailability(campsite.id, DATES));

  await expect(Promise.race(checks)).rejects.toBeInstanceOf(HostBusyError);
  await expect.poll(() => leaveUnanswered.mock.calls.length).toBe(MAX_TASKS_PER_HOST);
});
