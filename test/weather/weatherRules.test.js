import range from 'lodash/range';
import { formatPeriod, formatWholeWindSpeed, formatWindSpeed } from '../../src/utils/weatherLabels';
import {
  findFloodRiskDate,
  getCompassPoint,
  getWindAdvice,
  isStrongGust,
  listTodayHours,
} from '../../src/utils/weatherRules';
import { createTestHours } from '../support/forecastFactories';

test.each([
  ['one decimal', formatWindSpeed],
  ['no decimal', formatWholeWindSpeed],
])(
  'a gust shown with %s reads 14 or more exactly when it is strong',
  (_description, formatSpeed) => {
    const gusts = range(1300, 1500).map((hundredths) => hundredths / 100);

    const disagreeingGusts = gusts.filter(
      (gust) => Number(formatSpeed(gust)) >= 14 !== isStrongGust(gust),
    );

    expect(disagreeingGusts).toEqual([]);
  },
);

test.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [315, 'nw'],
  [359, 'n'],
])('direction %i is the compass point %s', (windDirection, expectedPoint) => {
  expect(getCompassPoint(windDirection)).toBe(expectedPoint);
});

test.each([
  [{ windSpeed: 3.9, windGust: 6 }, 'light'],
  [{ windSpeed: 4, windGust: 6 }, 'pegs'],
  [{ windSpeed: 8.9, windGust: 13.9 }, 'pegs'],
  [{ windSpeed: 9, windGust: 11 }, 'tarps'],
  [{ windSpeed: 3, windGust: 14 }, 'tarps'],
  [{ windSpeed: 3, windGust: null }, undefined],
])('an hour with %j gives the advice level %s', (fields, expectedLevel) => {
  expect(getWindAdvice(createTestHours({ 3: fields }))?.level).toBe(expectedLevel);
});

test.each([
  [6, 11, 'today, 16:00–21:00'],
  [12, 14, 'today, 22:00–24:00'],
  [12, 17, 'today 22:00 – tomorrow 03:00'],
  [48, 49, 'Sunday, 10:00–11:00'],
])('hours %i to %i are the period "%s"', (startIndex, endIndex, expectedText) => {
  expect(formatPeriod(createTestHours().slice(startIndex, endIndex), new Date())).toBe(
    expectedText,
  );
});

test.each([
  ['10:00', 0, '2027-05-14T14:00:00.000Z'],
  ['22:00', 12, '2027-05-14T23:00:00.000Z'],
])("today's hours from %s (index %i) end at %s", (_startTime, startIndex, expectedTime) => {
  expect(listTodayHours(createTestHours().slice(startIndex)).at(-1).time).toBe(expectedTime);
});

describe('findFloodRiskDate', () => {
  test.each([
    ['valley', 5, '2027-05-15'],
    ['river', 5, '2027-05-15'],
    ['valley', 4.9, undefined],
    ['mountain', 20, undefined],
  ])('a %s campsite with %d mm in an hour gives %s', (locationType, precipMm, expectedDate) => {
    expect(findFloodRiskDate(createTestHours({ 20: { precipMm } }), [locationType])).toBe(
      expectedDate,
    );
  });

  test('finds a day whose steady rain adds up to 30 mm', () => {
    const hours = createTestHours().map((hour) => ({ ...hour, precipMm: 1.25 }));

    expect(findFloodRiskDate(hours, ['valley'])).toBe('2027-05-15');
  });
});
