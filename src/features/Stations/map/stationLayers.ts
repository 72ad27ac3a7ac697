import { MAP_FONTS } from '@favonio/domain';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import calmArrow from '@/assets/map/stationArrow-calm.png';
import freshArrow from '@/assets/map/stationArrow-fresh.png';
import lightArrow from '@/assets/map/stationArrow-light.png';
import moderateArrow from '@/assets/map/stationArrow-moderate.png';
import severeArrow from '@/assets/map/stationArrow-severe.png';
import staleArrow from '@/assets/map/stationArrow-stale.png';
import strongArrow from '@/assets/map/stationArrow-strong.png';
import stationLabel from '@/assets/map/stationLabel.png';
import type { MapLayer } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';

export const STATION_IMAGES = {
  'stationArrow-calm': calmArrow,
  'stationArrow-light': lightArrow,
  'stationArrow-moderate': moderateArrow,
  'stationArrow-fresh': freshArrow,
  'stationArrow-strong': strongArrow,
  'stationArrow-severe': severeArrow,
  'stationArrow-stale': staleArrow,
  stationLabel,
};

const IS_VISIBLE: ExpressionSpecification = [
  'all',
  ['>=', ['zoom'], ['get', 'minZoom']],
  ['<', ['zoom'], ['get', 'maxZoom']],
];
const HAS_DIRECTION: ExpressionSpecification = ['has', 'rotationDeg'];
/** Makes MapLibre cache the glyph range of the dashes while online, before a label such as "12/—" needs it offline. */
const ZERO_WIDTH_SPACE = '\u200B';

/** MapLibre places upper layers first. The labels are the lowest layer, so they move out of the arrows' way. */
export const STATION_LAYERS: MapLayer[] = [
  {
    id: 'stations-label',
    type: 'symbol',
    slot: 'stations',
    filter: IS_VISIBLE,
    layout: {
      'text-field': ['concat', ['get', 'label'], ZERO_WIDTH_SPACE],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-variable-anchor': ['literal', ['top', 'bottom', 'left', 'right', 'top-right', 'bottom-right']],
      'text-radial-offset': 2.1,
      'icon-image': 'stationLabel',
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 6, 2, 6],
      'icon-allow-overlap': true,
      'text-padding': 0,
      'text-allow-overlap': true,
      'symbol-sort-key': ['get', 'sortKey'],
    },
    paint: { 'text-color': ['case', ['get', 'isStale'], palette.neutral500, palette.neutral950] },
  },
  {
    id: 'stations-disc',
    type: 'circle',
    slot: 'windArrows',
    filter: ['all', IS_VISIBLE, ['!', HAS_DIRECTION]],
    paint: {
      'circle-radius': 8,
      'circle-color': ['get', 'meanColor'],
      'circle-stroke-color': palette.neutral950,
      'circle-stroke-width': 1.3,
    },
  },
  {
    id: 'stations-arrow',
    type: 'symbol',
    slot: 'windArrows',
    filter: ['all', IS_VISIBLE, HAS_DIRECTION],
    layout: {
      'icon-image': ['get', 'arrowImage'],
      'icon-rotate': ['get', 'rotationDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
    },
  },
  {
    id: 'stations-gust',
    type: 'circle',
    slot: 'windArrows',
    filter: ['all', IS_VISIBLE, ['has', 'gustColor']],
    paint: {
      'circle-radius': 2.7,
      'circle-color': ['get', 'gustColor'],
      'circle-stroke-color': ['get', 'gustOutlineColor'],
      'circle-stroke-width': 1,
    },
  },
];
