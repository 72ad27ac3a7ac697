import { createTestReading, getTimeBeforeNowMs } from '@tests/support/fixtures/createTestStation';

import { calculateMeanDirectionDeg, calculateWindTrendKmh, mergeReadings } from '../readingHistory';

function createWindReading(ageMinutes: number, windKmh: number | null) {
  return createTestReading({ time: getTimeBeforeNowMs(ageMinutes), windKmh });
}

describe('mergeReadings', () => {
  it('orders by time and replaces a reading of the same time', () => {
    const merged = mergeReadings([createWindReading(10, 5)], [createWindReading(10, 6), createWindReading(20, 4)]);

    expect(merged.map((reading) => reading.windKmh)).toEqual([4, 6]);
  });
});

describe('calculateMeanDirectionDeg', () => {
  it.each([
    [[350, 10], 0],
    [[270, null], 270],
    [[90, 270], null],
    [[], null],
  ])('averages %j as %j', (directionsDeg, expected) => {
    expect(calculateMeanDirectionDeg(directionsDeg.map((dirDeg) => ({ dirDeg })))).toBe(expected);
  });
});

describe('calculateWindTrendKmh', () => {
  it.each([
    [60, 21.4, 6],
    [60, null, null],
    [30, 21, null],
  ])('compares 27 km/h with a reading %d minutes earlier of %j as %j', (ageMinutes, windKmh, expected) => {
    expect(calculateWindTrendKmh([createWindReading(ageMinutes, windKmh)], createWindReading(0, 27))).toBe(expected);
  });
});
