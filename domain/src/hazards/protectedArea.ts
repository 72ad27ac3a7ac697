import { z } from 'zod';

import { createBoundsAround, isAirspaceValidOn, type Airspace, type AirspaceIndex, type Rings } from '../airspace';
import { creditSchema, languageSchema, type IsoDate } from '../common';
import type { Position } from '../geometry';
import {
  calculateAreaProximity,
  HAZARD_RADIUS_M,
  proximitySchema,
  selectNearbyHazards,
  type Proximity,
} from './proximity';

export const federalAreaPropertiesSchema = z.object({
  id: z.string(),
  type: z.enum(['restZone', 'huntingBan']),
  name: z.string(),
  /** The rule and whether it is binding. The provider has no English text. */
  rules: z.partialRecord(languageSchema, z.string()),
  /** Free text such as "01.12. - 15.04.". It is displayed, never evaluated, so an area is listed all year. */
  season: z.string(),
});

/** A wildlife rest zone or a hunting-ban area of the federal inventories. */
export type FederalArea = z.infer<typeof federalAreaPropertiesSchema> & { polygons: Rings[] };

/** The response of the API path `/protected-areas`. */
export const nearbyFederalAreasSchema = z.object({
  areas: z.array(federalAreaPropertiesSchema.extend(proximitySchema.shape)),
  credit: creditSchema,
});
export type NearbyFederalAreas = z.infer<typeof nearbyFederalAreasSchema>;
export type NearbyFederalArea = NearbyFederalAreas['areas'][number];

export type NearbyWildlifeZone = Airspace & Proximity;

export function findFederalAreasNear(areas: FederalArea[], position: Position): NearbyFederalArea[] {
  return selectNearbyHazards(
    areas.map(({ polygons, ...area }) => ({ ...area, ...calculateAreaProximity(position, polygons) })),
  );
}

export function findWildlifeZonesNear(index: AirspaceIndex, position: Position, date: IsoDate): NearbyWildlifeZone[] {
  const zones = index
    .findCandidates(createBoundsAround(position, HAZARD_RADIUS_M))
    .filter((zone) => isAirspaceValidOn(zone, date));
  return selectNearbyHazards(zones.map((zone) => ({ ...zone, ...calculateAreaProximity(position, [zone.rings]) })));
}
