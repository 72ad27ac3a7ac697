import fc from 'fast-check';

import { createTestAirspace, createTestLimit } from '@tests/support/fixtures/createTestAirspace';

import { createAirspaceColumn } from '../airspaceColumn';
import { resolveAirspaceVolume } from '../airspaceVolume';

type AltitudeRange = [floorM: number, ceilingM: number];

function createColumn(...ranges: AltitudeRange[]) {
  const airspaces = ranges.map(([floorM, ceilingM]) =>
    createTestAirspace({
      floor: createTestLimit(floorM, 'm', 'AMSL'),
      ceiling: createTestLimit(ceilingM, 'm', 'AMSL'),
    }),
  );
  return createAirspaceColumn(
    airspaces.map((airspace) => resolveAirspaceVolume(airspace, { terrainHeightM: 800, qnhHpa: 1013 })),
  );
}

describe('createAirspaceColumn', () => {
  it('leaves the band between the ground and the lowest floor empty', () => {
    expect(createColumn([1800, 3000]).blocks).toMatchObject([{ firstBandIndex: 1, endBandIndex: 2 }]);
  });

  it('puts overlapping volumes into lanes and gives the volume above them the full width', () => {
    expect(createColumn([1800, 3900], [2600, 3900], [3900, 4500]).blocks).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 0, laneCount: 1 },
    ]);
  });

  it('merges a ceiling into a floor that only rounding separates from it', () => {
    const { bandTops } = createColumn([0, 3920], [3900, 4500]);

    expect(bandTops.map(({ altitudeM }) => altitudeM)).toEqual([3900, 4500]);
  });

  it('gives each volume above the terrain its own non-empty area, for any limits', () => {
    const rangeArbitrary = fc.tuple(fc.integer({ min: 0, max: 2000 }), fc.integer({ min: 500, max: 2000 }));
    fc.assert(
      fc.property(fc.array(rangeArbitrary, { maxLength: 12 }), (ranges) => {
        const { blocks } = createColumn(...ranges);
        const occupiedCells = blocks.flatMap(({ firstBandIndex, endBandIndex, laneIndex }) =>
          Array.from(
            { length: endBandIndex - firstBandIndex },
            (_, offset) => `${laneIndex}/${firstBandIndex + offset}`,
          ),
        );

        expect(blocks.filter((block) => block.endBandIndex > block.firstBandIndex)).toHaveLength(ranges.length);
        expect(new Set(occupiedCells).size).toBe(occupiedCells.length);
      }),
    );
  });
});
