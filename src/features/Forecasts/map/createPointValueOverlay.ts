import { MAP_FONTS, type Position } from '@favonio/domain';

import pointValueLabel from '@/assets/map/pointValueLabel.png';
import { createPointFeature } from '@/components/map/mapCoordinates';
import type { MapOverlay } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';

import { createFeatureSource } from './geoJsonSources';

const IMAGES = { pointValueLabel };
const TEXT_SIZE = 13;
const MAX_FONT_SCALE = 1.5;

/** A dot at the tapped position, with the values there in a label above it. */
export function createPointValueOverlay(position: Position, label: string, fontScale: number): MapOverlay {
  return {
    id: 'pointValue',
    images: IMAGES,
    isPressable: true,
    source: createFeatureSource([createPointFeature(position, { id: 'pointValue', label })]),
    layers: [
      {
        id: 'pointValue-dot',
        type: 'circle',
        slot: 'markers',
        paint: {
          'circle-radius': 4.5,
          'circle-color': palette.neutral900,
          'circle-stroke-color': palette.white,
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'pointValue-label',
        type: 'symbol',
        slot: 'markers',
        layout: {
          'icon-image': 'pointValueLabel',
          'icon-text-fit': 'both',
          'icon-text-fit-padding': [7, 11, 7, 11],
          'icon-allow-overlap': true,
          'text-field': ['get', 'label'],
          'text-font': [MAP_FONTS.bold],
          'text-size': TEXT_SIZE * Math.min(fontScale, MAX_FONT_SCALE),
          'text-max-width': 20,
          'text-line-height': 1.3,
          'text-anchor': 'bottom',
          'text-offset': [0, -1.35],
          'text-allow-overlap': true,
        },
        paint: { 'text-color': palette.white },
      },
    ],
  };
}
