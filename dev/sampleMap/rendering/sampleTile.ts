import { TILE_SIZE_PX } from '@favonio/domain';

import { calculateSmoothstep } from '../../procedural/curves';
import { calculateEdgeFade, Grid } from '../grid';
import { MIN_COVERAGE, type Terrain } from '../terrain/createTerrain';
import type { TileViewport } from './tileViewport';

/** Samples beyond each edge, so that gradients continue across tiles. */
export const MARGIN_SAMPLES = 2;

/** The terrain at each of a tile's nominal pixels. */
export interface TileSamples {
  viewport: TileViewport;
  cellsPerSample: number;
  /** Includes the margin. */
  altitudes: Grid;
  /** 1 near Switzerland, falling to 0 where the map fades out. */
  opacities: Grid;
}

export function sampleTile(terrain: Terrain, viewport: TileViewport): TileSamples {
  const cellsPerSample = viewport.sizeCells / TILE_SIZE_PX;
  const getX = (column: number) => viewport.left + (column + 0.5) * cellsPerSample;
  const getY = (row: number) => viewport.top + (row + 0.5) * cellsPerSample;
  const paddedSize = TILE_SIZE_PX + 2 * MARGIN_SAMPLES;

  return {
    viewport,
    cellsPerSample,
    altitudes: new Grid(0, paddedSize, paddedSize).fillCells((column, row) =>
      terrain.getAltitudeM(getX(column - MARGIN_SAMPLES), getY(row - MARGIN_SAMPLES)),
    ),
    opacities: new Grid(0, TILE_SIZE_PX, TILE_SIZE_PX).fillCells((column, row) =>
      calculateOpacity(terrain.coverage, getX(column), getY(row)),
    ),
  };
}

function calculateOpacity(coverage: Grid, x: number, y: number): number {
  return calculateEdgeFade(x, y) * calculateSmoothstep(MIN_COVERAGE, 0.3, coverage.interpolateBilinear(x, y));
}
