import { getOrientationDeg, MAP_FONTS, ORIENTATIONS, type Orientation, type SiteType } from '@favonio/domain';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapLayer } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';

const PIN_SIZE: ExpressionSpecification = ['interpolate', ['linear'], ['zoom'], 6, 0.7, 9.5, 1];
const MIN_WEDGE_ZOOM = 7.5;

const LABEL_STYLES = {
  takeoff: { minZoom: 8, color: palette.green900, offsetEm: 1.75 },
  landing: { minZoom: 10, color: palette.blue800, offsetEm: 1.45 },
} satisfies Record<SiteType, object>;

function createWedgeLayer(orientation: Orientation): MapLayer {
  return {
    id: `sites-wedge-${orientation}`,
    type: 'symbol',
    slot: 'sites',
    minzoom: MIN_WEDGE_ZOOM,
    filter: ['has', orientation],
    layout: {
      'icon-image': ['get', orientation],
      'icon-size': PIN_SIZE,
      'icon-rotate': getOrientationDeg(orientation),
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
}

/** Its slot is below the stations, so that a wind reading wins a collision with a name. */
function createLabelLayer(siteType: SiteType): MapLayer {
  const { minZoom, color, offsetEm } = LABEL_STYLES[siteType];
  return {
    id: `sites-label-${siteType}`,
    type: 'symbol',
    slot: 'points',
    minzoom: minZoom,
    filter: ['==', ['get', 'siteType'], siteType],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-max-width': 8,
      'text-justify': 'auto',
      'text-variable-anchor': ['literal', ['bottom', 'top', 'left', 'right']],
      'text-radial-offset': offsetEm,
    },
    paint: { 'text-color': color, 'text-halo-color': palette.white, 'text-halo-width': 1.6 },
  };
}

const pinLayer: MapLayer = {
  id: 'sites-pin',
  type: 'symbol',
  slot: 'sites',
  filter: ['has', 'pin'],
  layout: { 'icon-image': ['get', 'pin'], 'icon-size': PIN_SIZE, 'icon-padding': 0, 'icon-allow-overlap': true },
};

const badgeLayer: MapLayer = {
  id: 'sites-badge',
  type: 'symbol',
  slot: 'sites',
  filter: ['has', 'badge'],
  layout: {
    'icon-image': ['get', 'badge'],
    'icon-size': PIN_SIZE,
    'icon-offset': [12, -12],
    'icon-padding': 0,
    'icon-allow-overlap': true,
  },
};

/** A symbol and not a circle layer, because only symbols keep the station arrows away. */
const clusterLayer: MapLayer = {
  id: 'sites-cluster',
  type: 'symbol',
  slot: 'sites',
  filter: ['has', 'point_count'],
  layout: {
    'icon-image': 'clusterPin',
    'icon-size': ['step', ['get', 'point_count'], 0.78, 41, 0.89, 91, 1],
    'icon-padding': 0,
    'icon-allow-overlap': true,
    'text-field': ['to-string', ['get', 'point_count']],
    'text-font': [MAP_FONTS.bold],
    'text-size': 13,
    'text-allow-overlap': true,
  },
  paint: { 'text-color': palette.white },
};

export const siteLayers: MapLayer[] = [
  createLabelLayer('landing'),
  createLabelLayer('takeoff'),
  ...ORIENTATIONS.map(createWedgeLayer),
  pinLayer,
  badgeLayer,
  clusterLayer,
];
