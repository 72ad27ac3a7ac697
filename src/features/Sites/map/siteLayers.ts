import { getOrientationDeg, MAP_FONTS, ORIENTATIONS, type Orientation, type SiteType } from '@favonio/domain';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapLayer } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';

const PIN_SIZE: ExpressionSpecification = ['interpolate', ['linear'], ['zoom'], 6, 0.7, 9.5, 1];
const LANDING_PIN_SIZE: ExpressionSpecification = ['interpolate', ['linear'], ['zoom'], 7, 0.55, 11, 1];
const MIN_WEDGE_ZOOM = 7.5;
const ALL_LANDINGS_ZOOM = 11;

const LABEL_STYLES = {
  takeoff: { minZoom: 8, color: palette.green900, offsetEm: 1.75 },
  landing: { minZoom: 10, color: palette.blue800, offsetEm: 1.45 },
} satisfies Record<SiteType, object>;

function createTypeFilter(siteType: SiteType): ExpressionSpecification {
  return ['==', ['get', 'siteType'], siteType];
}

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
    filter: createTypeFilter(siteType),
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

const takeoffLayer: MapLayer = {
  id: 'sites-takeoff',
  type: 'symbol',
  slot: 'sites',
  filter: createTypeFilter('takeoff'),
  layout: { 'icon-image': ['get', 'pin'], 'icon-size': PIN_SIZE, 'icon-allow-overlap': true },
};

/** From afar, a landing is drawn only where it collides with no other pin. */
const thinnedLandingLayer: MapLayer = {
  id: 'sites-landing-thinned',
  type: 'symbol',
  slot: 'sites',
  maxzoom: ALL_LANDINGS_ZOOM,
  filter: createTypeFilter('landing'),
  layout: { 'icon-image': ['get', 'pin'], 'icon-size': LANDING_PIN_SIZE },
};

/** A landing with a badge is never thinned, or its badge would seem to belong to a neighbour. */
const landingLayer: MapLayer = {
  id: 'sites-landing',
  type: 'symbol',
  slot: 'sites',
  filter: ['all', createTypeFilter('landing'), ['any', ['has', 'badge'], ['>=', ['zoom'], ALL_LANDINGS_ZOOM]]],
  layout: { 'icon-image': ['get', 'pin'], 'icon-size': LANDING_PIN_SIZE, 'icon-allow-overlap': true },
};

const badgeLayer: MapLayer = {
  id: 'sites-badge',
  type: 'symbol',
  slot: 'badges',
  filter: ['has', 'badge'],
  layout: {
    'icon-image': ['get', 'badge'],
    'icon-size': PIN_SIZE,
    'icon-offset': [12, -12],
    'icon-allow-overlap': true,
  },
};

/** A symbol and not a circle layer, because only symbols keep labels away. */
const clusterLayer: MapLayer = {
  id: 'sites-cluster',
  type: 'symbol',
  slot: 'badges',
  filter: ['has', 'point_count'],
  layout: {
    'icon-image': 'clusterPin',
    'icon-size': ['step', ['get', 'point_count'], 0.78, 41, 0.89, 91, 1],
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
  thinnedLandingLayer,
  landingLayer,
  ...ORIENTATIONS.map(createWedgeLayer),
  takeoffLayer,
  badgeLayer,
  clusterLayer,
];
