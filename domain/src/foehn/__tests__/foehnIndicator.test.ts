import fc from 'fast-check';

import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import {
  createTestFoehnHours,
  createTestPairForecast,
  TEST_HOUR_MS,
} from '@tests/support/fixtures/createTestFoehnForecast';
import { TEST_RUN } from '@tests/support/fixtures/createTestPointForecasts';

import { DEFAULT_THRESHOLDS_HPA } from '../../stations';
import { HOUR_MS } from '../../time';
import { FOEHN_PRESSURE_LEVELS, type FoehnHour } from '../foehnForecast';
import { calculateFoehnIndicator, getCurrentFoehnIndicator } from '../foehnIndicator';

function getTimeMs(hourOffset: number): number {
  return TEST_HOUR_MS + hourOffset * HOUR_MS;
}

/** Every value that `valuesByOffset` leaves out is 0 hPa. */
function calculateIndicator(
  valuesByOffset: Record<number, Partial<FoehnHour>>,
  thresholdsHpa = DEFAULT_THRESHOLDS_HPA,
) {
  const hours = createTestFoehnHours((hourOffset) => valuesByOffset[hourOffset]);
  return calculateFoehnIndicator(hours, thresholdsHpa, TEST_NOW_MS);
}

describe('calculateFoehnIndicator', () => {
  it.each([
    [1.9, 'none', []],
    [2, 'none', [{ direction: 'south', strength: 'tendency' }]],
    [3.9, 'none', [{ direction: 'south', strength: 'tendency' }]],
    [4, 'possible', [{ direction: 'south', strength: 'possible' }]],
    [7.9, 'possible', [{ direction: 'south', strength: 'possible' }]],
    [8, 'likely', [{ direction: 'south', strength: 'likely' }]],
    [-4, 'possible', [{ direction: 'north', strength: 'possible' }]],
    [-8, 'likely', [{ direction: 'north', strength: 'likely' }]],
  ])('classifies a south-minus-north difference of %d hPa as %s', (surface, level, episodes) => {
    expect(calculateIndicator({ 10: { surface } })).toMatchObject({ level, episodes });
  });

  it.each(FOEHN_PRESSURE_LEVELS)('applies the thresholds at %s', (pressureLevel) => {
    expect(calculateIndicator({ 10: { [pressureLevel]: 8 } })).toMatchObject({
      level: 'likely',
      episodes: [{ peak: { pressureLevel } }],
    });
  });

  it("applies the pair's own thresholds", () => {
    expect(calculateIndicator({ 10: { surface: 3 } }, { possible: 1, likely: 3 }).level).toBe('likely');
  });

  it.each([
    [-1, 'none'],
    [0, 'likely'],
    [72, 'likely'],
    [73, 'none'],
  ])('for 9 hPa at hour offset %d returns %s', (hourOffset, expectedLevel) => {
    expect(calculateIndicator({ [hourOffset]: { surface: 9 } }).level).toBe(expectedLevel);
  });

  it('finds onset, peak and end', () => {
    const { episodes } = calculateIndicator({
      2: { surface: 3 },
      3: { surface: 5 },
      4: { surface: 8 },
      5: { surface: 9.4 },
    });

    expect(episodes).toEqual([
      {
        direction: 'south',
        strength: 'likely',
        onsetTime: getTimeMs(3),
        likelyTime: getTimeMs(4),
        peak: { time: getTimeMs(5), pressureLevel: 'surface', differenceHpa: 9.4 },
        endTime: getTimeMs(6),
        isIntermittent: false,
      },
    ]);
  });

  it('lists both directions, the stronger first', () => {
    const { episodes } = calculateIndicator({ 2: { surface: 5 }, 40: { surface: -9 } });

    expect(episodes.map((episode) => episode.direction)).toEqual(['north', 'south']);
  });

  it('marks an episode that falls below the threshold as intermittent', () => {
    const { episodes } = calculateIndicator({ 2: { surface: 5 }, 40: { surface: 5 } });

    expect(episodes).toMatchObject([{ endTime: getTimeMs(41), isIntermittent: true }]);
  });

  it.each([
    ['the horizon', { 72: { surface: 5 } }],
    ['a gap', { 10: { surface: 5 }, 11: { surface: null } }],
  ])('has no end time for an episode that reaches %s', (_name, valuesByOffset) => {
    expect(calculateIndicator(valuesByOffset).episodes).toMatchObject([{ endTime: null }]);
  });

  it('keeps a warning when other hours are missing', () => {
    expect(calculateIndicator({ 2: { surface: 5 }, 40: { hpa700: null } })).toMatchObject({
      level: 'possible',
      isComplete: false,
    });
  });

  it('returns unknown without hours', () => {
    expect(calculateFoehnIndicator([], DEFAULT_THRESHOLDS_HPA, TEST_NOW_MS).level).toBe('unknown');
  });

  it('returns unknown instead of none when any one value is missing', () => {
    fc.assert(
      fc.property(fc.nat(72), fc.constantFrom(...FOEHN_PRESSURE_LEVELS), (hourOffset, pressureLevel) => {
        expect(calculateIndicator({ [hourOffset]: { [pressureLevel]: null } }).level).toBe('unknown');
      }),
    );
  });
});

describe('getCurrentFoehnIndicator', () => {
  it.each([
    [0, 'likely'],
    [3, 'none'],
    [8, 'unknown'],
  ])('%d hours after the fetch of a 4-hour-old run with Föhn at hour 2 returns %s', (hourOffset, expectedLevel) => {
    const forecast = createTestPairForecast({ getSurfaceHpa: (offset) => (offset === 2 ? 9 : 0) });

    expect(getCurrentFoehnIndicator(TEST_RUN, forecast, getTimeMs(hourOffset)).level).toBe(expectedLevel);
  });

  it('keeps the warning of an overdue run', () => {
    const forecast = createTestPairForecast({ getSurfaceHpa: () => 9 });

    expect(getCurrentFoehnIndicator(TEST_RUN, forecast, getTimeMs(30)).level).toBe('likely');
  });
});
