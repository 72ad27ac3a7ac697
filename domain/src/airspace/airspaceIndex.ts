import type { Position } from '../geometry';
import type { Airspace } from './airspace';
import { isInsideRings } from './coordinates';
import { createSpatialIndex, type SpatialIndex } from './createSpatialIndex';

export type AirspaceIndex = SpatialIndex<Airspace>;

export function createAirspaceIndex(airspaces: Airspace[]): AirspaceIndex {
  return createSpatialIndex(airspaces, (airspace) => airspace.rings[0] ?? []);
}

/** Tests horizontal containment only. Filter the result with `isAirspaceValidOn`. */
export function findAirspacesAt(index: AirspaceIndex, position: Position): Airspace[] {
  const { lat, lon } = position;
  return index
    .findCandidates({ west: lon, south: lat, east: lon, north: lat })
    .filter((airspace) => isInsideRings(position, airspace.rings));
}
