import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import {
  createTestPairStations,
  createTestReading,
  createTestStationPair,
  getTimeBeforeNowMs,
} from '@tests/support/fixtures/createTestStation';

import { getPairMeasurement, getPairNames } from '../pairMeasurement';
import { calculatePairSeries } from '../pairSeries';
import type { Reading } from '../reading';

describe('getPairNames', () => {
  it.each([
    ['Zürich – Lugano', 'Zürich'],
    ['Kloten - Lugano', 'Kloten'],
    ['Lugano – Zürich', 'Zürich'],
    ['Main pair', 'Zürich / Kloten'],
  ])('for the label "%s" names the north side %s', (label, north) => {
    const names = getPairNames(createTestStationPair({ label }), createTestPairStations({}, {}));

    expect(names).toEqual({ north, south: 'Lugano' });
  });

  it('uses the order of the label when the stations are unknown', () => {
    expect(getPairNames(createTestStationPair(), [])).toEqual({ north: 'Zürich', south: 'Lugano' });
  });
});

describe('getPairMeasurement', () => {
  it('reports the time of the older reading', () => {
    const stations = createTestPairStations({}, { time: getTimeBeforeNowMs(16) });

    expect(getPairMeasurement(createTestStationPair(), stations, TEST_NOW_MS)).toMatchObject({
      measuredAtMs: Date.parse('2027-04-16T09:30:00+02:00'),
    });
  });

  it.each<[Partial<Reading>, object]>([
    [{ time: getTimeBeforeNowMs(45) }, { type: 'oldReading', side: 'south', ageMs: 2_700_000 }],
    [{ pressureHpa: null }, { type: 'missingPressure', side: 'south' }],
    [{ pressureReduction: 'qnh' }, { type: 'differentReduction' }],
  ])('names the cause for the south reading %j', (south, cause) => {
    const measurement = getPairMeasurement(createTestStationPair(), createTestPairStations({}, south), TEST_NOW_MS);

    expect(measurement).toMatchObject({ status: 'stale', cause });
  });
});

describe('calculatePairSeries', () => {
  it.each([
    [10, [{ timeMs: TEST_NOW_MS, differenceHpa: -5 }]],
    [11, []],
  ])('with readings %d minutes apart returns %j', (offsetMinutes, expected) => {
    const north = createTestReading({ time: TEST_NOW_MS, pressureHpa: 1010 });
    const south = createTestReading({ time: getTimeBeforeNowMs(offsetMinutes), pressureHpa: 1015 });

    expect(calculatePairSeries([north], [south])).toEqual(expected);
  });

  it('omits readings of different reductions', () => {
    expect(calculatePairSeries([createTestReading()], [createTestReading({ pressureReduction: 'qnh' })])).toEqual([]);
  });
});
