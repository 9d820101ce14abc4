import fc from 'fast-check';
import { map, max, sumBy, times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import {
  createDailyForecasts,
  createHourlyForecasts,
} from '../../src/modules/weather/forecastConversion.js';
import { createTestSteps, FIRST_STEP_TIME } from '../support/windyFactories.js';

/** Returns the hours from the first step to the last one. */
function convertSteps(stepFields) {
  return createHourlyForecasts(
    createTestSteps(stepFields),
    FIRST_STEP_TIME,
    3 * stepFields.length - 2,
  );
}

describe('createHourlyForecasts', () => {
  test('starts at the hour that contains startTime', () => {
    const hours = createHourlyForecasts(
      createTestSteps([{}, {}]),
      new Date('2027-05-14T01:59:00Z'),
      2,
    );

    expect(map(hours, 'time')).toEqual([
      new Date('2027-05-14T01:00:00Z'),
      new Date('2027-05-14T02:00:00Z'),
    ]);
  });

  test('interpolates gusts linearly', () => {
    const hours = convertSteps([{ windGust: 6 }, { windGust: 15 }]);

    expect(map(hours, 'windGust')).toEqual([6, 9, 12, 15]);
  });

  test("spreads a step's rain over the three hours before it", () => {
    const hours = convertSteps([{ precipMm: 9 }, { precipMm: 1 }, { precipMm: 0 }]);

    expect(map(hours, 'precipMm')).toEqual([0.33, 0.34, 0.33, 0, 0, 0, null]);
  });

  test('keeps the speed of a wind that reverses between two steps', () => {
    const hours = convertSteps([
      { windU: 10, windV: 0 },
      { windU: -10, windV: 0 },
    ]);

    expect(map(hours, 'windSpeed')).toEqual([10, 10, 10, 10]);
  });

  test.each([
    [0, -5, 0],
    [-5, 0, 90],
    [0, 5, 180],
    [5, 0, 270],
    [5, -5, 315],
    [0, 0, null],
  ])('gives windU %i and windV %i the direction %s', (windU, windV, expectedDirection) => {
    expect(convertSteps([{ windU, windV }])[0].windDirection).toBe(expectedDirection);
  });

  test('does not interpolate across a missing value', () => {
    const hours = convertSteps([{ windGust: 6 }, { windGust: null }, { windGust: 9 }]);

    expect(map(hours, 'windGust')).toEqual([6, null, null, null, null, null, 9]);
  });

  test.each(['2027-05-13T20:00:00Z', '2027-05-14T04:00:00Z'])(
    'has no values at %s, outside the steps',
    (isoTime) => {
      const time = new Date(isoTime);

      expect(createHourlyForecasts(createTestSteps([{}, {}]), time, 1)).toEqual([
        { time, windSpeed: null, windDirection: null, windGust: null, precipMm: null, tempC: null },
      ]);
    },
  );
});

describe('createDailyForecasts', () => {
  /** Step 5 is midnight in Seoul. */
  function createTwoDays(fieldsByStepIndex) {
    const steps = createTestSteps(times(14, (index) => fieldsByStepIndex[index]));
    return createDailyForecasts(steps, FIRST_STEP_TIME, 2);
  }

  test('splits rain at midnight in Seoul', () => {
    const days = createTwoDays({ 5: { precipMm: 6 }, 6: { precipMm: 1.5 } });

    expect(days).toMatchObject([
      { date: '2027-05-14', precipMm: 6 },
      { date: '2027-05-15', precipMm: 1.5 },
    ]);
  });

  test('takes the extremes from the hours that have values', () => {
    const [, day] = createTwoDays({
      6: { tempC: 4 },
      8: { windGust: null, tempC: null },
      10: { windU: 9, windV: 12, windGust: 21, tempC: 23 },
    });

    expect(day).toMatchObject({ maxWindSpeed: 15, maxWindGust: 21, minTempC: 4, maxTempC: 23 });
  });

  test('has no rain total when a step of the day is missing', () => {
    const [, day] = createTwoDays({ 8: { precipMm: null } });

    expect(day.precipMm).toBeNull();
  });
});

describe('for any steps', () => {
  // Thousandths, because most values of fc.double are close to zero.
  function createValueArbitrary(minValue, maxValue) {
    const thousandths = fc.integer({ min: minValue * 1000, max: maxValue * 1000 });
    return fc.option(
      thousandths.map((value) => value / 1000),
      { freq: 12 },
    );
  }

  const stepsArbitrary = fc.array(
    fc.record({
      windU: createValueArbitrary(-40, 40),
      windV: createValueArbitrary(-40, 40),
      windGust: createValueArbitrary(0, 70),
      precipMm: createValueArbitrary(0, 150),
      tempC: createValueArbitrary(-35, 42),
    }),
    { minLength: 2, maxLength: 30 },
  );

  function assertProperty(checkConversion) {
    const property = fc.property(stepsArbitrary, (steps) => {
      checkConversion(steps, convertSteps(steps));
    });
    fc.assert(property, { seed: 20270514, numRuns: 300 });
  }

  test('the highest gust is that of the steps, to a tenth', () => {
    assertProperty((steps, hours) => {
      const peakDifference =
        (max(map(hours, 'windGust')) ?? 0) - (max(map(steps, 'windGust')) ?? 0);
      expect(Math.abs(peakDifference)).toBeLessThan(0.0501);
    });
  });

  test("each step's hours add up to its rain, to a hundredth", () => {
    assertProperty((steps, hours) => {
      steps.slice(1).forEach((step, index) => {
        const totalMm = sumBy(hours.slice(3 * index, 3 * index + 3), 'precipMm');
        expect(Math.abs(totalMm - step.precipMm)).toBeLessThan(0.00501);
      });
    });
  });

  test('a gust is null exactly when a step that it depends on has none', () => {
    assertProperty((steps, hours) => {
      hours.forEach((hour, index) => {
        const sourceSteps = [steps[Math.floor(index / 3)], steps[Math.ceil(index / 3)]];
        expect(hour.windGust === null).toBe(sourceSteps.some((step) => step.windGust === null));
      });
    });
  });

  test('every value is a finite number or null', () => {
    assertProperty((_steps, hours) => {
      const values = hours.flatMap(({ time, ...fields }) => Object.values(fields));
      expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
    });
  });

  test('a direction is between 0 and 359', () => {
    assertProperty((_steps, hours) => {
      expect(hours.filter((hour) => hour.windDirection < 0 || hour.windDirection > 359)).toEqual(
        [],
      );
    });
  });

  test('the days have the same highest gust as the hours', () => {
    assertProperty((steps, hours) => {
      const days = createDailyForecasts(createTestSteps(steps), FIRST_STEP_TIME, 7);
      expect(max(map(days, 'maxWindGust'))).toBe(max(map(hours, 'windGust')));
    });
  });
});
