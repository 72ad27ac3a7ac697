import {
  calculateFloorAltitudeM,
  getAirspaceCategory,
  isAirspaceValidOn,
  isGroundLimit,
  type Airspace,
  type AltitudeReference,
  type IsoDate,
} from '@favonio/domain';
import type { Feature } from 'geojson';

import type { MapSource } from '@/components/map/MapOverlay';
import { airspaceColors } from '@/constants/airspaceColors';

import { formatShortLimits } from '../formatLimits';

/** Sea-level terrain and a deep low give the lowest floor, so "airspace below" hides no zone that reaches below it. */
const LOWEST_FLOOR_REFERENCE: AltitudeReference = { terrainHeightM: 0, qnhHpa: 980 };

function createZoneFeature(zone: Airspace): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: zone.rings },
    properties: {
      id: zone.id,
      name: zone.activations.includes('dabs') ? `${zone.name} · DABS` : zone.name,
      limits: formatShortLimits(zone),
      color: airspaceColors[getAirspaceCategory(zone)],
      isConditional: zone.activations.length > 0,
      startsAtGround: isGroundLimit(zone.floor),
      lowestFloorM: Math.floor(calculateFloorAltitudeM(zone.floor, LOWEST_FLOOR_REFERENCE)),
    },
  };
}

/** The airspaces or wildlife zones that are valid on `date`. */
export function createZoneSource(zones: Airspace[], date: IsoDate): MapSource {
  const features = zones.filter((zone) => isAirspaceValidOn(zone, date)).map(createZoneFeature);
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}
