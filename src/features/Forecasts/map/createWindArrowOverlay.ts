import { getDownwindDeg, listWindArrows, type Field } from '@favonio/domain';

import forecastWindArrow from '@/assets/map/forecastWindArrow.png';
import { createPointFeature } from '@/components/map/mapCoordinates';
import type { MapOverlay } from '@/components/map/MapOverlay';
import type { MapViewport } from '@/components/map/MapViewProps';

import { createFeatureSource } from './geoJsonSources';

const IMAGES = { forecastWindArrow };
/** The components are stored in steps of 1 km/h, so a weaker wind has no meaningful direction. */
const MIN_ARROW_WIND_KMH = 2;

export function createWindArrowOverlay(field: Field, viewport: MapViewport): MapOverlay {
  const features = listWindArrows(field, viewport)
    .filter((arrow) => arrow.windKmh >= MIN_ARROW_WIND_KMH)
    .map((arrow) => createPointFeature(arrow, { windKmh: arrow.windKmh, downwindDeg: getDownwindDeg(arrow.dirDeg) }));
  return {
    id: 'windArrows',
    images: IMAGES,
    source: createFeatureSource(features),
    layers: [
      {
        id: 'windArrows-symbols',
        type: 'symbol',
        slot: 'lines',
        layout: {
          'icon-image': 'forecastWindArrow',
          'icon-rotate': ['get', 'downwindDeg'],
          'icon-rotation-alignment': 'map',
          'icon-size': ['interpolate', ['linear'], ['get', 'windKmh'], 0, 0.55, 30, 1],
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
        },
      },
    ],
  };
}
