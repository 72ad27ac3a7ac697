import type { AirspaceVolume, ResolvedLimit } from './airspaceVolume';

/** One published level resolves up to this much higher as a ceiling than as a floor. Both share a column level. */
const SHARED_LEVEL_TOLERANCE_M = 50;

export interface AirspaceBlock {
  volume: AirspaceVolume;
  /** The block covers the bands from `firstBandIndex` up to, but not including, `endBandIndex`. */
  firstBandIndex: number;
  endBandIndex: number;
  /** Volumes that overlap vertically stand side by side in `laneCount` lanes. */
  laneIndex: number;
  laneCount: number;
}

/** The volumes above one point as a grid: each distinct limit ends a band, and band 0 starts at the ground. */
export interface AirspaceColumn {
  bandTops: ResolvedLimit[];
  blocks: AirspaceBlock[];
}

type BandRange = Omit<AirspaceBlock, 'laneIndex' | 'laneCount'>;

function findCeilingLevel({ floor, ceiling }: AirspaceVolume, floors: ResolvedLimit[]): ResolvedLimit {
  const sharedLevel = floors.find(({ altitudeM }) => {
    const overlapM = ceiling.altitudeM - altitudeM;
    return altitudeM > floor.altitudeM && overlapM >= 0 && overlapM <= SHARED_LEVEL_TOLERANCE_M;
  });
  return sharedLevel ?? ceiling;
}

function listDistinctLevels(levels: ResolvedLimit[]): ResolvedLimit[] {
  const levelsByAltitude = new Map(levels.map((level) => [level.altitudeM, level]));
  return [...levelsByAltitude.values()].sort((first, second) => first.altitudeM - second.altitudeM);
}

function groupOverlappingRanges(ranges: BandRange[]): BandRange[][] {
  const groups: BandRange[][] = [];
  for (const range of [...ranges].sort((first, second) => first.firstBandIndex - second.firstBandIndex)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ endBandIndex }) => endBandIndex > range.firstBandIndex)) {
      lastGroup.push(range);
    } else {
      groups.push([range]);
    }
  }
  return groups;
}

function assignLanes(ranges: BandRange[]): AirspaceBlock[] {
  const laneEndIndexes: number[] = [];
  const blocks = ranges.map((range) => {
    const freeLaneIndex = laneEndIndexes.findIndex((endIndex) => endIndex <= range.firstBandIndex);
    const laneIndex = freeLaneIndex === -1 ? laneEndIndexes.length : freeLaneIndex;
    laneEndIndexes[laneIndex] = range.endBandIndex;
    return { ...range, laneIndex };
  });
  return blocks.map((block) => ({ ...block, laneCount: laneEndIndexes.length }));
}

/** Leaves out the volumes that lie below the terrain. */
export function createAirspaceColumn(allVolumes: AirspaceVolume[]): AirspaceColumn {
  const volumes = allVolumes.filter((volume) => !volume.isBelowTerrain);
  const floors = volumes.filter((volume) => !volume.startsAtGround).map((volume) => volume.floor);
  const bandTops = listDistinctLevels([...volumes.map((volume) => findCeilingLevel(volume, floors)), ...floors]);
  const countBandsBelow = (level: ResolvedLimit) => bandTops.filter((top) => top.altitudeM <= level.altitudeM).length;

  const ranges = volumes.map((volume) => {
    const endBandIndex = countBandsBelow(findCeilingLevel(volume, floors));
    const floorBandIndex = volume.startsAtGround ? 0 : countBandsBelow(volume.floor);
    // Over a summit, a floor above the ground can reach the ceiling. The block still covers one band.
    return { volume, firstBandIndex: Math.min(floorBandIndex, endBandIndex - 1), endBandIndex };
  });
  return { bandTops, blocks: groupOverlappingRanges(ranges).flatMap(assignLanes) };
}
