import { roundToDecimals, type IsoDate } from '../common';
import type { Position } from '../geometry';
import { isAirspaceValidOn, type Airspace } from './airspace';
import { findAirspacesAt, type AirspaceIndex } from './airspaceIndex';
import {
  calculateCeilingAltitudeM,
  calculateFloorAltitudeM,
  type AirspaceLimit,
  type AltitudeReference,
} from './airspaceLimit';

const ROUNDING_STEP_M = 10;

/** The terrain grid has a spacing of about 100 m, so on a steep slope its height can be wrong by this much. */
const TERRAIN_UNCERTAINTY_M = 300;

export interface ResolvedLimit {
  /** Approximate metres above sea level. */
  altitudeM: number;
  /** False for a limit above the ground while the terrain height is unknown: `altitudeM` then serves only to sort. */
  isKnown: boolean;
}

/** An airspace with its limits resolved for one point. */
export interface AirspaceVolume {
  airspace: Airspace;
  floor: ResolvedLimit;
  ceiling: ResolvedLimit;
  /** Null while the terrain height is unknown. */
  floorAboveGroundM: number | null;
  startsAtGround: boolean;
  /** The terrain is certainly above the ceiling, as on a ridge beside a valley's airfield. */
  isBelowTerrain: boolean;
}

/** Rounds to millimetres first, so that floating-point error does not move an exact value by a whole step. */
function roundAltitude(altitudeM: number, roundSteps: (stepCount: number) => number): number {
  return roundSteps(roundToDecimals(altitudeM, 3) / ROUNDING_STEP_M) * ROUNDING_STEP_M;
}

/** Rounds the floor down and the ceiling up. */
export function resolveAirspaceVolume(airspace: Airspace, reference: AltitudeReference): AirspaceVolume {
  const { terrainHeightM } = reference;
  const isKnown = (limit: AirspaceLimit) => terrainHeightM !== null || limit.metric.datum !== 'AGL';
  const floorM = roundAltitude(calculateFloorAltitudeM(airspace.floor, reference), Math.floor);
  const ceilingM = roundAltitude(calculateCeilingAltitudeM(airspace.ceiling, reference), Math.ceil);
  return {
    airspace,
    floor: { altitudeM: floorM, isKnown: isKnown(airspace.floor) },
    ceiling: { altitudeM: ceilingM, isKnown: isKnown(airspace.ceiling) },
    floorAboveGroundM: terrainHeightM === null ? null : Math.max(0, roundAltitude(floorM - terrainHeightM, Math.floor)),
    startsAtGround: floorM <= (terrainHeightM ?? 0),
    isBelowTerrain: ceilingM < (terrainHeightM ?? 0) - TERRAIN_UNCERTAINTY_M,
  };
}

interface VolumeQuery extends AltitudeReference {
  position: Position;
  date: IsoDate;
}

/** The volumes that are valid on `date` at `position`, lowest floor first. */
export function findAirspaceVolumes(index: AirspaceIndex, { position, date, ...reference }: VolumeQuery) {
  return findAirspacesAt(index, position)
    .filter((airspace) => isAirspaceValidOn(airspace, date))
    .map((airspace) => resolveAirspaceVolume(airspace, reference))
    .sort(
      (first, second) =>
        first.floor.altitudeM - second.floor.altitudeM || first.ceiling.altitudeM - second.ceiling.altitudeM,
    );
}

/** The restricted volumes that share the lowest floor. */
export interface LowestRestriction {
  /** The first of these volumes. */
  volume: AirspaceVolume;
  names: string[];
  /** True if each of them is activated by HX, the DABS or military hours. */
  isConditional: boolean;
}

/** `volumes` must be sorted by floor. */
export function findLowestRestriction(volumes: AirspaceVolume[]): LowestRestriction | null {
  const restrictions = volumes.filter((volume) => !volume.airspace.isInformational && !volume.isBelowTerrain);
  const lowest = restrictions[0];
  if (!lowest) {
    return null;
  }
  const airspaces = restrictions
    .filter((volume) => volume.startsAtGround || volume.floor.altitudeM === lowest.floor.altitudeM)
    .map((volume) => volume.airspace);
  return {
    volume: lowest,
    names: [...new Set(airspaces.map((airspace) => airspace.name))],
    isConditional: airspaces.every((airspace) => airspace.activations.length > 0),
  };
}
