import { clampNumber, type AirspaceBlock, type AirspaceColumn } from '@favonio/domain';
import { range, sort, sum } from 'd3-array';

/** With more lanes than this, a block is too narrow for text. It shows a number, and the legend has the text. */
const MAX_TEXT_LANE_COUNT = 2;
/** From this system font scale, only a block of full width holds text. */
const LARGE_FONT_SCALE = 1.4;

const MIN_BAND_HEIGHT = 24;
const MAX_BAND_HEIGHT = 56;
const HEIGHT_PER_METRE = 0.07;

export const AXIS_WIDTH = 58;

export function isNarrowBlock({ laneCount }: AirspaceBlock, fontScale: number): boolean {
  return laneCount > (fontScale >= LARGE_FONT_SCALE ? 1 : MAX_TEXT_LANE_COUNT);
}

interface BandHeightOptions {
  groundAltitudeM: number;
  fontScale: number;
  /** The height that each block's content needs, by airspace id. */
  minBlockHeights: Record<string, number>;
}

/** Band heights in dp, from the ground up. They follow the metres within bounds, and grow until each block fits. */
export function calculateBandHeights(
  { bandTops, blocks }: AirspaceColumn,
  { groundAltitudeM, fontScale, minBlockHeights }: BandHeightOptions,
): number[] {
  const heights = bandTops.map((top, bandIndex) => {
    const thicknessM = top.altitudeM - (bandTops[bandIndex - 1]?.altitudeM ?? groundAltitudeM);
    return Math.round(clampNumber(thicknessM * HEIGHT_PER_METRE, MIN_BAND_HEIGHT, MAX_BAND_HEIGHT) * fontScale);
  });

  // Short blocks come first, because the space that they add also serves the tall blocks beside them.
  for (const block of sort(blocks, ({ firstBandIndex, endBandIndex }) => endBandIndex - firstBandIndex)) {
    const bandIndexes = range(block.firstBandIndex, block.endBandIndex);
    const blockHeight = sum(bandIndexes, (bandIndex) => heights[bandIndex]);
    const missingHeight = Math.max(0, (minBlockHeights[block.volume.airspace.id] ?? 0) - blockHeight);
    for (const bandIndex of bandIndexes) {
      heights[bandIndex] = (heights[bandIndex] ?? 0) + Math.ceil(missingHeight / bandIndexes.length);
    }
  }
  return heights;
}
