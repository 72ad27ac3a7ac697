import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapLayer, MapOverlay, MapSource } from '@/components/map/MapOverlay';

import { IS_LABEL_POINT, ZONE_LABEL_HALO, ZONE_LABEL_LAYOUT, ZONE_OUTLINE_WIDTH } from './zoneStyle';

/** Below this zoom the map shows the whole country, which hundreds of outlines would hide. */
export const MIN_AIRSPACE_ZOOM = 7;

const INNER_BAND_WIDTH = 4.5;
const MIN_LABEL_ZOOM = 9;

const COLOR: ExpressionSpecification = ['get', 'color'];
const STARTS_AT_GROUND: ExpressionSpecification = ['==', ['get', 'startsAtGround'], true];
const IS_CONDITIONAL: ExpressionSpecification = ['==', ['get', 'isConditional'], true];

/** From here on, the centre of a zone is often outside the viewport. */
const IS_CLOSE_ZOOM: ExpressionSpecification = ['>=', ['zoom'], 11];

function createZoomOpacity(opacity: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], MIN_AIRSPACE_ZOOM - 0.5, 0, MIN_AIRSPACE_ZOOM + 0.5, opacity];
}

function createShapeLayers(isVisible: ExpressionSpecification): MapLayer[] {
  const outlinePaint = { 'line-color': COLOR, 'line-width': ZONE_OUTLINE_WIDTH, 'line-opacity': createZoomOpacity(1) };
  return [
    {
      id: 'airspace-fill',
      type: 'fill',
      slot: 'areas',
      filter: ['all', isVisible, STARTS_AT_GROUND],
      paint: { 'fill-color': COLOR, 'fill-opacity': createZoomOpacity(0.1) },
    },
    {
      id: 'airspace-inner-band',
      type: 'line',
      slot: 'areas',
      filter: isVisible,
      paint: {
        'line-color': COLOR,
        'line-opacity': createZoomOpacity(0.11),
        'line-width': INNER_BAND_WIDTH,
        'line-offset': INNER_BAND_WIDTH / 2,
      },
    },
    {
      id: 'airspace-permanent-outline',
      type: 'line',
      slot: 'lines',
      filter: ['all', isVisible, ['!', IS_CONDITIONAL]],
      paint: outlinePaint,
    },
    {
      id: 'airspace-conditional-outline',
      type: 'line',
      slot: 'lines',
      filter: ['all', isVisible, IS_CONDITIONAL],
      // Dash lengths are multiples of the line width: 5 dp on, 4 dp off.
      paint: { ...outlinePaint, 'line-dasharray': [5 / ZONE_OUTLINE_WIDTH, 4 / ZONE_OUTLINE_WIDTH] },
    },
  ];
}

/** A filled zone is labelled at its centre, and any other along the inside of its outline. */
function createLabelLayers(isVisible: ExpressionSpecification): MapLayer[] {
  const paint = { ...ZONE_LABEL_HALO, 'text-color': COLOR };
  const sharedProperties = { type: 'symbol', slot: 'labels', minzoom: MIN_LABEL_ZOOM, paint } as const;
  return [
    {
      ...sharedProperties,
      id: 'airspace-outline-label',
      filter: ['all', isVisible, ['!', IS_LABEL_POINT], ['any', ['!', STARTS_AT_GROUND], IS_CLOSE_ZOOM]],
      layout: {
        ...ZONE_LABEL_LAYOUT,
        'text-field': ['concat', ['get', 'name'], ' · ', ['get', 'limits']],
        'text-offset': [0, 1],
        'symbol-placement': 'line',
        'symbol-spacing': 400,
      },
    },
    {
      ...sharedProperties,
      id: 'airspace-centre-label',
      filter: ['all', isVisible, STARTS_AT_GROUND, IS_LABEL_POINT],
      layout: ZONE_LABEL_LAYOUT,
    },
  ];
}

/** `belowAltitudeM` is a layer filter, so that moving the slider does not serialise the source again. */
export function createAirspaceOverlay(source: MapSource, belowAltitudeM: number | null): MapOverlay {
  const isVisible: ExpressionSpecification =
    belowAltitudeM === null ? ['has', 'lowestFloorM'] : ['<=', ['get', 'lowestFloorM'], belowAltitudeM];
  return { id: 'airspace', source, layers: [...createShapeLayers(isVisible), ...createLabelLayers(isVisible)] };
}
