import { MAP_FONTS, type Position } from '@favonio/domain';

import { palette } from '@/constants/colors';

import { createPointFeature } from './mapCoordinates';
import type { MapOverlay } from './MapOverlay';

const MIN_LABEL_ZOOM = 8;

/** All fields become the feature's properties. */
interface LabelledPin extends Position {
  id: string;
  imageName: string;
  label: string;
}

interface LabelledPinOverlayOptions extends Pick<MapOverlay, 'id' | 'images'> {
  pins: LabelledPin[];
  textColor: string;
}

/** A few tappable pins, with a label below each where there is room. */
export function createLabelledPinOverlay({ id, images, pins, textColor }: LabelledPinOverlayOptions): MapOverlay {
  return {
    id,
    images,
    isPressable: true,
    source: {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: pins.map((pin) => createPointFeature(pin, pin)) },
    },
    layers: [
      {
        id: `${id}-pins`,
        type: 'symbol',
        slot: 'points',
        layout: {
          'icon-image': ['get', 'imageName'],
          'icon-size': ['interpolate', ['linear'], ['zoom'], 6, 0.7, MIN_LABEL_ZOOM, 1],
          'icon-allow-overlap': true,
          'text-field': ['step', ['zoom'], '', MIN_LABEL_ZOOM, ['get', 'label']],
          'text-font': [MAP_FONTS.bold],
          'text-size': 12,
          'text-anchor': 'top',
          'text-offset': [0, 1.5],
          'text-optional': true,
        },
        paint: { 'text-color': textColor, 'text-halo-color': palette.white, 'text-halo-width': 1.5 },
      },
    ],
  };
}
