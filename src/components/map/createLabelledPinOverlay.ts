import { MAP_FONTS, type Position } from '@favonio/domain';

import { palette } from '@/constants/colors';

import { createPointFeature } from './mapCoordinates';
import type { MapOverlay } from './MapOverlay';

/** Below this zoom the pins would crowd the site clusters. */
const MIN_DETAIL_ZOOM = 8;

/** All fields become the feature's properties. */
interface LabelledPin extends Position {
  id: string;
  imageName: string;
  label: string;
  /** Also draws the pin, without its label, below MIN_DETAIL_ZOOM. */
  isInOverview?: boolean;
}

interface LabelledPinOverlayOptions extends Pick<MapOverlay, 'id' | 'images'> {
  pins: LabelledPin[];
  textColor: string;
}

/** A few tappable pins, with a label below each where there is room. */
export function createLabelledPinOverlay({ id, images, pins, textColor }: LabelledPinOverlayOptions): MapOverlay {
  const features = pins.map((pin) => createPointFeature(pin, pin));
  return {
    id,
    images,
    isPressable: true,
    source: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    layers: [
      {
        id: `${id}-pin`,
        type: 'symbol',
        slot: 'forecastPins',
        filter: ['any', ['==', ['get', 'isInOverview'], true], ['>=', ['zoom'], MIN_DETAIL_ZOOM]],
        layout: { 'icon-image': ['get', 'imageName'], 'icon-allow-overlap': true },
      },
      {
        id: `${id}-label`,
        type: 'symbol',
        slot: 'points',
        minzoom: MIN_DETAIL_ZOOM,
        layout: {
          'text-field': ['get', 'label'],
          'text-font': [MAP_FONTS.bold],
          'text-size': 12,
          'text-anchor': 'top',
          'text-offset': [0, 1.8],
        },
        paint: { 'text-color': textColor, 'text-halo-color': palette.white, 'text-halo-width': 1.5 },
      },
    ],
  };
}
