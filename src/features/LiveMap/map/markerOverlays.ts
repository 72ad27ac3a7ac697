import { HAZARD_RADIUS_M, RADIANS_PER_DEGREE, type Position } from '@favonio/domain';
import type { CircleLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { createPointFeature } from '@/components/map/mapCoordinates';
import type { MapOverlay } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';

import { ZOOM_LIMITS } from './cameraLimits';

/** At zoom 0 the equator is 512 dp long. */
const EQUATOR_METRES_PER_DP = 40_075_017 / 512;

function createMarkerOverlay(
  id: string,
  position: Position,
  { color, haloPaint }: { color: string; haloPaint: CircleLayerSpecification['paint'] },
): MapOverlay {
  const dotPaint = { 'circle-radius': 6, 'circle-stroke-color': palette.white, 'circle-stroke-width': 2.5 };
  return {
    id,
    source: { type: 'geojson', data: { type: 'FeatureCollection', features: [createPointFeature(position, {})] } },
    layers: [
      { id: `${id}-halo`, type: 'circle', slot: 'markers', paint: { 'circle-color': color, ...haloPaint } },
      { id: `${id}-dot`, type: 'circle', slot: 'markers', paint: { 'circle-color': color, ...dotPaint } },
    ],
  };
}

export function createUserPositionOverlay(position: Position): MapOverlay {
  return createMarkerOverlay('userPosition', position, {
    color: palette.blue600,
    haloPaint: { 'circle-radius': 18, 'circle-opacity': 0.2 },
  });
}

/** The long-pressed point, inside a true-to-scale circle of the radius that is searched for hazards. */
export function createQueryPointOverlay(position: Position): MapOverlay {
  const { maxZoom } = ZOOM_LIMITS;
  const baseRadius = HAZARD_RADIUS_M / (EQUATOR_METRES_PER_DP * Math.cos(position.lat * RADIANS_PER_DEGREE));
  return createMarkerOverlay('queryPoint', position, {
    color: palette.neutral900,
    haloPaint: {
      'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 0, baseRadius, maxZoom, baseRadius * 2 ** maxZoom],
      'circle-opacity': 0.12,
      'circle-stroke-color': palette.neutral900,
      'circle-stroke-width': 1,
    },
  });
}
