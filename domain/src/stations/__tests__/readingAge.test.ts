import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { createTestStation, getTimeBeforeNowMs } from '@tests/support/fixtures/createTestStation';

import { MINUTE_MS } from '../../time';
import { findLastStateChangeMs, getReadingAgeMs, getReadingState } from '../readingAge';

describe('getReadingState', () => {
  it.each([
    [60, 'current'],
    [60.1, 'stale'],
    [1439, 'stale'],
    [1440, 'expired'],
  ])('classifies an age of %d minutes as %s', (ageMinutes, expected) => {
    expect(getReadingState({ time: getTimeBeforeNowMs(ageMinutes) }, TEST_NOW_MS)).toBe(expected);
  });

  it('classifies a missing reading as expired', () => {
    expect(getReadingState(null, TEST_NOW_MS)).toBe('expired');
  });
});

describe('getReadingAgeMs', () => {
  it('returns 0 for a measurement time in the future', () => {
    expect(getReadingAgeMs({ time: TEST_NOW_MS + MINUTE_MS }, TEST_NOW_MS)).toBe(0);
  });
});

describe('findLastStateChangeMs', () => {
  const stations = [50, 90, 1430].map((age) => createTestStation({ reading: { time: getTimeBeforeNowMs(age) } }));

  it('stays constant while no reading changes its state', () => {
    expect(findLastStateChangeMs(stations, TEST_NOW_MS + 9 * MINUTE_MS)).toBe(
      findLastStateChangeMs(stations, TEST_NOW_MS),
    );
  });

  it.each([
    [0, ['current', 'stale', 'stale']],
    [10, ['current', 'stale', 'expired']],
    [11, ['stale', 'stale', 'expired']],
  ])('reproduces the states after %d minutes', (elapsedMinutes, expected) => {
    const changeTimeMs = findLastStateChangeMs(stations, TEST_NOW_MS + elapsedMinutes * MINUTE_MS);

    expect(stations.map(({ reading }) => getReadingState(reading, changeTimeMs))).toEqual(expected);
  });
});
