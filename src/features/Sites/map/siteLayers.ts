import { getOrientationDeg, MAP_FONTS, ORIENTATIONS, type Orientation, type SiteType } from '@favonio/domain';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapLayer } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';

const PIN_SIZE: ExpressionSpecification = ['interpolate', ['linear'], ['zoom'], 6, 0.7, 9.5, 1];
const LANDING_PIN_SIZE: ExpressionSpecification = ['interpolate', ['linear'], ['zoom'], 7, 0.55, 11, 1];

/** Below `detailZoom` a pin is drawn only where it collides with no other. */
const PIN_STYLES = {
  takeoff: { detailZoom: 8, iconSize: PIN_SIZE },
  landing: { detailZoom: 11, iconSize: LANDING_PIN_SIZE },
} satisfies Record<SiteType, object>;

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
    minzoom: PIN_STYLES.takeoff.detailZoom,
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

function createThinnedPinLayer(siteType: SiteType): MapLayer {
  const { detailZoom, iconSize } = PIN_STYLES[siteType];
  return {
    id: `sites-${siteType}-thinned`,
    type: 'symbol',
    slot: 'clusters',
    maxzoom: detailZoom,
    filter: createTypeFilter(siteType),
    layout: { 'icon-image': ['get', 'pin'], 'icon-size': iconSize },
  };
}

/** A pin with a badge is never thinned, or its badge would seem to belong to a neighbour. */
function createPinLayer(siteType: SiteType): MapLayer {
  const { detailZoom, iconSize } = PIN_STYLES[siteType];
  return {
    id: `sites-${siteType}`,
    type: 'symbol',
    slot: 'sites',
    filter: ['all', createTypeFilter(siteType), ['any', ['has', 'badge'], ['>=', ['zoom'], detailZoom]]],
    layout: { 'icon-image': ['get', 'pin'], 'icon-size': iconSize, 'icon-allow-overlap': true },
  };
}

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

/** The count takes the first anchor at which it covers no other pin, and `icon-text-fit` makes the disc follow it. */
const clusterLayer: MapLayer = {
  id: 'sites-cluster',
  type: 'symbol',
  slot: 'clusters',
  filter: ['has', 'point_count'],
  layout: {
    'icon-image': 'clusterPin',
    'icon-size': ['step', ['get', 'point_count'], 0.78, 41, 0.89, 91, 1],
    'icon-text-fit': 'height',
    // With one line of text, this gives the image's height of 46 dp.
    'icon-text-fit-padding': [15.2, 0, 15.2, 0],
    'icon-allow-overlap': true,
    'text-field': ['to-string', ['get', 'point_count']],
    'text-font': [MAP_FONTS.bold],
    'text-size': 13,
    'text-padding': 4,
    'text-variable-anchor': ['literal', ['center', 'left', 'right', 'top', 'bottom']],
    'text-radial-offset': 1.5,
    'text-allow-overlap': true,
  },
  paint: { 'text-color': palette.white },
};

export const siteLayers: MapLayer[] = [
  createLabelLayer('landing'),
  createLabelLayer('takeoff'),
  createThinnedPinLayer('landing'),
  createThinnedPinLayer('takeoff'),
  clusterLayer,
  createPinLayer('landing'),
  ...ORIENTATIONS.map(createWedgeLayer),
  createPinLayer('takeoff'),
  badgeLayer,
];
