import { times } from 'lodash-es';
import { runPollCycle } from '../../dev/controls/runPollCycle.js';
import { addDays } from '../../src/modules/availability/availabilityRules.js';
import { createTestCampsite } from './campsiteFactories.js';
import { requestAs, testServer } from './testServer.js';
import { createTestMember } from './userFactories.js';

/** A Friday, three weeks after TEST_START_TIME. */
export const CHECK_IN = '2027-06-04';

export function registerPushToken(member, fields) {
  return requestAs(member)
    .put('/me/push-token')
    .send({ token: `device-of-${member.nickname}`, platform: 'ios', locale: 'en', ...fields })
    .expect(204);
}

export async function createMemberWithDevice(profile) {
  const member = await createTestMember(profile);
  await registerPushToken(member);
  return member;
}

export function postVacancyAlert(member, campsite, fields) {
  return requestAs(member)
    .post('/alerts')
    .send({ campsiteId: campsite.id, kind: 'vacancy', checkIn: CHECK_IN, nights: 1, ...fields });
}

export function postOpeningAlert(member, campsite) {
  return requestAs(member).post('/alerts').send({ campsiteId: campsite.id, kind: 'opening' });
}

/** Returns an Alert with its `member`, who by default has a push token. */
export async function createVacancyAlert({ member, campsite, ...fields } = {}) {
  member ??= await createMemberWithDevice();
  campsite ??= await createTestCampsite();
  const { body } = await postVacancyAlert(member, campsite, fields).expect(201);
  return { ...body, member };
}

/** Creates alerts for consecutive nights from 1 July. */
export function createVacancyAlerts({ member, campsite, alertCount }) {
  return testServer.alertService.createVacancyAlerts(member.id, {
    campsiteId: campsite.id,
    checkIns: times(alertCount, (index) => addDays('2027-07-01', index)),
    nights: 1,
  });
}

/** `seoulTime` is YYYY-MM-DDTHH:mm, with optional seconds. */
export function parseSeoulTime(seoulTime) {
  return new Date(`${seoulTime}+09:00`);
}

export async function createOpeningAlert({ opensAt, member }) {
  member ??= await createMemberWithDevice();
  const campsite = await createTestCampsite({ reservationOpensAt: parseSeoulTime(opensAt) });
  const { body } = await postOpeningAlert(member, campsite).expect(201);
  return { ...body, member };
}

/** Sets the fake source's freeCount for consecutive nights from the alert's check-in date. */
export function setFreeCounts({ campsiteId, checkIn }, freeCounts, zone = 'Deck A') {
  freeCounts.forEach((freeCount, index) => {
    const date = addDays(checkIn, index);
    testServer.bookingSource.setFreeCount({ campsiteId, date, zone, freeCount });
  });
}

export function pollAt(seoulTime, server = testServer) {
  server.clock.setCurrentTime(parseSeoulTime(seoulTime));
  return runPollCycle(server);
}

/** Polls at each key of `freeCountByTime`, with its value as the one-night alert's freeCount. */
export async function pollTimeline(alert, freeCountByTime) {
  for (const [seoulTime, freeCount] of Object.entries(freeCountByTime)) {
    setFreeCounts(alert, [freeCount]);
    await pollAt(seoulTime);
  }
}

/** Runs the every-minute job, which does not poll. */
export function processDueAlertsAt(seoulTime) {
  testServer.clock.setCurrentTime(parseSeoulTime(seoulTime));
  return testServer.alertService.processDueAlerts();
}

export async function reloadAlert({ id, member }) {
  const current = await requestAs(member).get('/alerts').expect(200);
  const past = await requestAs(member).get('/alerts?scope=past').expect(200);
  return [...current.body.items, ...past.body.items].find((alert) => alert.id === id);
}

export async function listInboxItems(member) {
  const { body } = await requestAs(member).get('/inbox').expect(200);
  return body.items;
}

export function listSentPushes() {
  return testServer.pushSender.sentPushes;
}
