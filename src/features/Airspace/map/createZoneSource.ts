import {
  calculateCoordinateBounds,
  calculateFloorAltitudeM,
  getAirspaceCategory,
  isAirspaceValidOn,
  isGroundLimit,
  isInsideRings,
  type Airspace,
  type AltitudeReference,
  type IsoDate,
} from '@favonio/domain';
import type { Feature } from 'geojson';

import { createPointFeature } from '@/components/map/mapCoordinates';
import type { MapSource } from '@/components/map/MapOverlay';
import { airspaceColors } from '@/constants/airspaceColors';

import { formatShortLimits } from '../formatLimits';

/** Sea-level terrain and a deep low give the lowest floor, so "airspace below" hides no zone that reaches below it. */
const LOWEST_FLOOR_REFERENCE: AltitudeReference = { terrainHeightM: 0, qnhHpa: 980 };

function createZoneFeatures(zone: Airspace): Feature[] {
  const properties = {
    id: zone.id,
    name: zone.activations.includes('dabs') ? `${zone.name} · DABS` : zone.name,
    limits: formatShortLimits(zone),
    color: airspaceColors[getAirspaceCategory(zone)],
    isConditional: zone.activations.length > 0,
    startsAtGround: isGroundLimit(zone.floor),
    lowestFloorM: Math.floor(calculateFloorAltitudeM(zone.floor, LOWEST_FLOOR_REFERENCE)),
  };
  const polygon: Feature = { type: 'Feature', geometry: { type: 'Polygon', coordinates: zone.rings }, properties };

  // The centre label needs a point of its own, because MapLibre labels a polygon once in each tile.
  const { west, south, east, north } = calculateCoordinateBounds(zone.rings.flat());
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return isInsideRings(centre, zone.rings) ? [polygon, createPointFeature(centre, properties)] : [polygon];
}

/** The airspaces or wildlife zones that are valid on `date`. */
export function createZoneSource(zones: Airspace[], date: IsoDate): MapSource {
  const features = zones.filter((zone) => isAirspaceValidOn(zone, date)).flatMap(createZoneFeatures);
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}
