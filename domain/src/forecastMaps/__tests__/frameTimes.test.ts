import type { ForecastProductId } from '../forecastProducts';
import { findNearestFrameIndex, listFrameTimes } from '../frameTimes';
import { listTimelineSegments } from '../listTimelineSegments';

describe('listFrameTimes', () => {
  const steps = [100, 200, 300].map((time) => ({ time, fieldIds: [] }));
  const manifest = { model: 'TEST', credit: { text: '', url: null }, runTime: 100, steps };

  it.each<[ForecastProductId, number, number[]]>([
    ['alps', 50, [100, 200, 300]],
    ['alps', 250, [200, 300]],
    ['alps', 900, [300]],
    ['radar', 900, [100, 200, 300]],
  ])('lists for %s at %d the times %j', (productId, nowMs, expectedTimes) => {
    expect(listFrameTimes(productId, manifest, nowMs)).toEqual(expectedTimes);
  });
});

describe('findNearestFrameIndex', () => {
  it.each([
    [0, 0],
    [149, 0],
    [150, 1],
    [900, 2],
  ])('returns for the time %d the index %d', (targetMs, expectedIndex) => {
    expect(findNearestFrameIndex([100, 200, 300], targetMs)).toBe(expectedIndex);
  });
});

describe('listTimelineSegments', () => {
  it('splits at midnight in Zurich, and gives the day of the October clock change 25 hours', () => {
    const segments = listTimelineSegments(Date.parse('2027-10-30T12:00Z'), Date.parse('2027-11-01T14:00Z'), 'day');

    expect(segments).toEqual([
      { startMs: Date.parse('2027-10-30T12:00Z'), fraction: 0.2 },
      { startMs: Date.parse('2027-10-30T22:00Z'), fraction: 0.5 },
      { startMs: Date.parse('2027-10-31T23:00Z'), fraction: 0.3 },
    ]);
  });
});
