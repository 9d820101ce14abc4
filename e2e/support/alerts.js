import { CLOUD_RIDGE_ID, MIRROR_LAKE_ID } from './campsites';

const DAY_MS = 24 * 60 * 60_000;
const RUN_START_TIME_MS = Date.now();

/** Returns the Seoul date `dayOffset` days after the run's start, near which the seed is dated. */
export function getDate(dayOffset) {
  const time = new Date(RUN_START_TIME_MS + dayOffset * DAY_MS);
  return time.toLocaleDateString('sv', { timeZone: 'Asia/Seoul' });
}

export function getSeoulTime(dayOffset, clockTime) {
  return `${getDate(dayOffset)}T${clockTime}:00+09:00`;
}

/** Sets the answer of the preview's fake permission. Call it before opening the app. */
export async function setPushPermission(page, status) {
  await page.addInitScript(
    (value) => localStorage.setItem('pitchlight.preview.pushPermission', value),
    status,
  );
}

export function createVacancyAlert(member, fields) {
  return member.api.post('/alerts', {
    campsiteId: MIRROR_LAKE_ID,
    kind: 'vacancy',
    nights: 1,
    ...fields,
  });
}

/** Gives `member` the maximum of 10 alerts. */
export function fillAlertLimit(member) {
  const checkIns = Array.from({ length: 10 }, (_value, index) => getDate(100 + index));
  return member.api.post('/alert-batches', { campsiteId: CLOUD_RIDGE_ID, checkIns, nights: 1 });
}

export function setFreeCount(api, date, freeCount, campsiteId = MIRROR_LAKE_ID) {
  return api.put('/dev/availability', { campsiteId, date, zone: 'Deck A', freeCount });
}
