import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { createTestReading, getTimeBeforeNowMs } from '@tests/support/fixtures/createTestStation';

import { getPairSignal } from '../pairSignal';
import { calculatePressureDifference, getPairCompatibility } from '../pressureDifference';
import type { Reading } from '../reading';
import { DEFAULT_THRESHOLDS_HPA } from '../stationPair';

const NO_PRESSURE = { pressureHpa: null, pressureReduction: null };

function calculateDifference(north: Partial<Reading>, south: Partial<Reading> | null) {
  return calculatePressureDifference({
    northReading: createTestReading(north),
    southReading: south && createTestReading(south),
    thresholdsHpa: DEFAULT_THRESHOLDS_HPA,
    nowMs: TEST_NOW_MS,
  });
}

describe('calculatePressureDifference', () => {
  it.each([
    [1016, 1008, 8, 'likely', 'north'],
    [1008, 1016, -8, 'likely', 'south'],
    [1015.9, 1008, 7.9, 'possible', 'north'],
    [1024.1, 1020.1, 4, 'possible', 'north'],
    [1010, 1013.2, -3.2, 'none', 'south'],
    [1013, 1013.04, 0, 'none', null],
  ])('calculates %d minus %d as %d hPa, level %s', (northHpa, southHpa, differenceHpa, thresholdLevel, side) => {
    expect(calculateDifference({ pressureHpa: northHpa }, { pressureHpa: southHpa })).toEqual({
      status: 'current',
      differenceHpa,
      thresholdLevel,
      higherPressureSide: side,
    });
  });

  it.each([
    [29.9, 'current'],
    [30, 'stale'],
  ])('with a reading that is %d minutes old returns %s', (ageMinutes, expected) => {
    expect(calculateDifference({ time: getTimeBeforeNowMs(ageMinutes) }, {}).status).toBe(expected);
  });

  it.each<[string, Partial<Reading> | null]>([
    ['is 45 minutes old', { time: getTimeBeforeNowMs(45) }],
    ['is missing', null],
    ['has no pressure', NO_PRESSURE],
    ['has another reduction', { pressureReduction: 'qnh' }],
  ])('returns stale when the south reading %s', (_description, south) => {
    expect(calculateDifference({}, south)).toEqual({ status: 'stale' });
  });
});

describe('getPairSignal', () => {
  it.each([
    ['foehn', -4.6, 'southFoehn'],
    ['foehn', 5.3, 'northFoehn'],
    ['foehn', -2, 'southFoehnTendency'],
    ['foehn', 3.9, 'northFoehnTendency'],
    ['foehn', -1.9, 'noFoehnSignal'],
    ['foehn', 0, 'noFoehnSignal'],
    ['bise', 9, 'bise'],
    ['bise', -9, 'westWind'],
    ['bise', 3, 'noBiseSignal'],
  ] as const)('reads a %s pair at %d hPa north minus south as %s', (pairType, differenceHpa, expected) => {
    const difference = calculateDifference({ pressureHpa: 1010 + differenceHpa }, { pressureHpa: 1010 });

    expect(difference.status === 'current' && getPairSignal(pairType, difference)).toBe(expected);
  });
});

describe('getPairCompatibility', () => {
  it.each<[Partial<Reading>, string]>([
    [{ pressureReduction: 'qff' }, 'compatible'],
    [{ pressureReduction: 'providerReduced' }, 'differentReduction'],
    [NO_PRESSURE, 'missingPressure'],
  ])('classifies QFF with %j as %s', (south, expected) => {
    expect(getPairCompatibility(createTestReading(), createTestReading(south))).toBe(expected);
  });
});
