import { formatElapsedTime, formatSeoulTime, getSeoulDate } from '../../src/utils/seoulTime';

test.each([
  ['2027-05-14T14:59:59Z', '2027-05-14'],
  ['2027-05-14T15:00:00Z', '2027-05-15'],
  ['2027-05-14', '2027-05-14'],
])('getSeoulDate(%s) is %s', (time, expectedDate) => {
  expect(getSeoulDate(time)).toBe(expectedDate);
});

test("formats a Seoul time that the phone's zone skips for daylight saving", () => {
  expect(formatSeoulTime('2027-03-14T02:30:00+09:00', 'dayMonthTime')).toBe(
    '14\u00a0Mar,\u00a002:30',
  );
});

test.each([
  ['2027-05-14T12:00:30Z', 'just now'],
  ['2027-05-14T11:57:00Z', '3 min ago'],
  ['2027-05-14T09:30:00Z', '2 h ago'],
  ['2027-05-09T12:00:00Z', '5 d ago'],
  ['2027-05-01T12:00:00Z', '1 May 2027'],
])('formatElapsedTime(%s) at 12:00 UTC on 14 May is "%s"', (time, expectedText) => {
  expect(formatElapsedTime(time, '2027-05-14T12:00:00Z')).toBe(expectedText);
});
