import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { createTestStation, getTimeBeforeNowMs } from '@tests/support/fixtures/createTestStation';

import { markDuplicateStations } from '../duplicateStations';
import { findNearestQnh, findNearestStations } from '../nearestStations';
import { selectWindStations } from '../windStations';

const ORIGIN = { lat: 46.672, lon: 7.87 };

describe('selectWindStations', () => {
  it.each([
    ['without a reading', null],
    ['without wind', { windKmh: null }],
    ['silent for 24 hours', { time: getTimeBeforeNowMs(1440) }],
  ])('omits a station %s', (_description, reading) => {
    expect(selectWindStations([createTestStation({ reading })], TEST_NOW_MS)).toEqual([]);
  });

  it.each([
    [30, 'original'],
    [90, 'duplicate'],
  ])('when the original is %d minutes old selects the %s', (ageMinutes, expectedId) => {
    const stations = [
      createTestStation({ id: 'original', reading: { time: getTimeBeforeNowMs(ageMinutes) } }),
      createTestStation({ id: 'duplicate', duplicateOfId: 'original' }),
    ];

    expect(selectWindStations(stations, TEST_NOW_MS).map(({ id }) => id)).toEqual([expectedId]);
  });
});

describe('markDuplicateStations', () => {
  it.each([
    ['50 m away without an altitude', { lat: 46.67245, altitudeM: null }, 'meteoswiss-INT'],
    ['1 km away at the same altitude', { lat: 46.681 }, 'meteoswiss-INT'],
    ['1 km away and 200 m higher', { lat: 46.681, altitudeM: 778 }, undefined],
    ['1 km away in the same network', { lat: 46.681, source: 'meteoswiss' }, undefined],
    ['2 km away', { lat: 46.69 }, undefined],
  ])('sets duplicateOfId of a station %s', (_description, overrides, expected) => {
    const stations = [createTestStation(), createTestStation({ id: 'metar-LSMI', source: 'metar', ...overrides })];

    expect(markDuplicateStations(stations).map((station) => station.duplicateOfId)).toEqual([undefined, expected]);
  });
});

describe('findNearestStations', () => {
  it('returns the 3 nearest stations with wind, nearest first', () => {
    const stations = [
      createTestStation({ id: 'far', lat: 47.5 }),
      createTestStation({ id: 'north', lat: 46.772 }),
      createTestStation({ id: 'no-wind', reading: { windKmh: null } }),
      createTestStation({ id: 'east', lon: 7.99 }),
      createTestStation({ id: 'near', lat: 46.681 }),
    ];

    const nearest = findNearestStations(stations, ORIGIN, TEST_NOW_MS);

    expect(nearest.map(({ station, distanceM }) => [station.id, Math.round(distanceM / 1000)])).toEqual([
      ['near', 1],
      ['east', 9],
      ['north', 11],
    ]);
  });
});

describe('findNearestQnh', () => {
  it('skips stations whose QNH is absent or stale', () => {
    const stations = [
      createTestStation({ reading: { qnhHpa: null } }),
      createTestStation({ reading: { qnhHpa: 990, time: getTimeBeforeNowMs(61) } }),
      createTestStation({ lat: 46.9, reading: { qnhHpa: 1021.3 } }),
    ];

    expect(findNearestQnh(stations, ORIGIN, TEST_NOW_MS)?.qnhHpa).toBe(1021.3);
  });

  it('returns null when the nearest QNH is over 100 km away', () => {
    expect(findNearestQnh([createTestStation({ lat: 47.7 })], ORIGIN, TEST_NOW_MS)).toBeNull();
  });
});
