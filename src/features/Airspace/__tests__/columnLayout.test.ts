import { createAirspaceColumn, resolveAirspaceVolume } from '@favonio/domain';

import { createTestAirspace, createTestLimit } from '@tests/support/fixtures/createTestAirspace';

import { calculateBandHeights } from '../components/column/columnLayout';

const COLUMN = createAirspaceColumn(
  [
    createTestAirspace({ id: 'tall' }),
    createTestAirspace({ id: 'short', ceiling: createTestLimit(900, 'm', 'AMSL') }),
  ].map((airspace) => resolveAirspaceVolume(airspace, { terrainHeightM: 800, qnhHpa: 1013 })),
);

describe('calculateBandHeights', () => {
  it.each<[string, number, Record<string, number>, number[]]>([
    ['keeps a thin band high enough for its axis label', 1, {}, [24, 44]],
    ['grows with the system font', 2, {}, [48, 88]],
    ['grows until the text of each block fits', 1, { short: 70, tall: 134 }, [80, 54]],
  ])('%s', (_title, fontScale, minBlockHeights, expected) => {
    expect(calculateBandHeights(COLUMN, { groundAltitudeM: 800, fontScale, minBlockHeights })).toEqual(expected);
  });
});
