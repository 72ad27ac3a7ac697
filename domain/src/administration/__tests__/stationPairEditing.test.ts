import { createTestStation, createTestStationPair } from '@tests/support/fixtures/createTestStation';

import {
  createStationPairFormSchema,
  getSortIndex,
  listPairableStations,
  moveStationPair,
} from '../stationPairEditing';

const stations = [
  createTestStation({ id: 'kloten', lat: 47.48, reading: { pressureHpa: 1010, pressureReduction: 'qff' } }),
  createTestStation({ id: 'lugano', lat: 46, reading: { pressureHpa: 1014, pressureReduction: 'qff' } }),
  createTestStation({ id: 'sion', lat: 46.22, reading: { pressureHpa: 1013, pressureReduction: 'qnh' } }),
  createTestStation({ id: 'summit', lat: 46.55, reading: { pressureHpa: null, pressureReduction: null } }),
];

const lastPair = createTestStationPair({ id: 'c', sortIndex: 7 });
const pairs = [
  createTestStationPair({ id: 'a', sortIndex: 0 }),
  createTestStationPair({ id: 'b', sortIndex: 1 }),
  lastPair,
];

describe('listPairableStations', () => {
  it.each([
    [undefined, ['kloten', 'lugano', 'sion']],
    ['summit', ['kloten', 'lugano', 'sion']],
    ['kloten', ['lugano']],
    ['sion', []],
  ])('for the partner %s lists %j', (partnerId, expectedIds) => {
    const partner = stations.find(({ id }) => id === partnerId);

    expect(listPairableStations(stations, partner).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('createStationPairFormSchema', () => {
  it.each([
    ['kloten', 'lugano', []],
    ['lugano', 'kloten', ['northStationId']],
    ['kloten', 'kloten', ['southStationId']],
    ['kloten', 'sion', ['southStationId']],
    ['kloten', 'summit', ['southStationId']],
  ])('for %s and %s reports %j', (northStationId, southStationId, expectedFields) => {
    const result = createStationPairFormSchema(stations, undefined).safeParse(
      createTestStationPair({ northStationId, southStationId }),
    );

    expect(result.error?.issues.flatMap(({ path }) => path) ?? []).toEqual(expectedFields);
  });

  it('accepts the saved stations while one of them reports no pressure', () => {
    const pair = createTestStationPair({ northStationId: 'kloten', southStationId: 'summit' });

    expect(createStationPairFormSchema(stations, pair).safeParse(pair).success).toBe(true);
  });
});

describe('getSortIndex', () => {
  it.each([
    ['an existing pair', pairs, 'b', 1],
    ['a new pair', pairs, 'new', 8],
    ['the first pair', [], 'new', 0],
  ])('numbers %s', (_description, existingPairs, pairId, expectedIndex) => {
    expect(getSortIndex(existingPairs, pairId)).toBe(expectedIndex);
  });
});

describe('moveStationPair', () => {
  it('returns only the renumbered pairs', () => {
    expect(moveStationPair(pairs, lastPair, 1)).toMatchObject([
      { id: 'c', sortIndex: 1 },
      { id: 'b', sortIndex: 2 },
    ]);
  });
});
