import { MAP_FONTS, type ForecastLayerId, type Isolines } from '@favonio/domain';
import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { TFunction } from 'i18next';

import isobarLabel from '@/assets/map/isobarLabel.png';
import { createPointFeature } from '@/components/map/mapCoordinates';
import type { MapOverlay, MapSource } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';
import { formatNumber } from '@/utils/formatNumbers';

import { createFeatureSource } from './geoJsonSources';
import type { MapColors } from './mapColors';

const ISOBAR_IMAGES = { isobarLabel };
const CENTER_COLORS = { high: palette.blue800, low: palette.red800 };

const LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 170,
  // The labels stay upright, so they also fit on a tight bend.
  'text-max-angle': 180,
  'text-field': ['get', 'label'],
  'text-font': [MAP_FONTS.bold],
  'text-size': 11,
  'text-rotation-alignment': 'viewport',
  'text-padding': 14,
};

function createLineSource({ lines }: Isolines, labelSuffix: string): MapSource {
  return createFeatureSource(
    lines.map(({ value, coordinates }) => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates },
      properties: { label: formatNumber(value) + labelSuffix },
    })),
  );
}

/** Isotherms lie only on the theta-E colours, so they need no dark variant. */
function createIsothermOverlay(isolines: Isolines): MapOverlay {
  return {
    id: 'isotherms',
    source: createLineSource(isolines, '°'),
    layers: [
      {
        id: 'isotherms-lines',
        type: 'line',
        slot: 'areas',
        paint: { 'line-color': palette.neutral900, 'line-width': 0.9, 'line-dasharray': [3, 3] },
      },
      {
        id: 'isotherms-labels',
        type: 'symbol',
        slot: 'lines',
        layout: LABEL_LAYOUT,
        paint: { 'text-color': palette.neutral900, 'text-halo-color': palette.white, 'text-halo-width': 1.4 },
      },
    ],
  };
}

function createIsobarOverlay(isolines: Isolines, colors: MapColors): MapOverlay {
  return {
    id: 'isobars',
    images: ISOBAR_IMAGES,
    source: createLineSource(isolines, ''),
    layers: [
      {
        id: 'isobars-lines',
        type: 'line',
        slot: 'areas',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.isoline, 'line-width': 1.2, 'line-opacity': 0.85 },
      },
      {
        id: 'isobars-labels',
        type: 'symbol',
        slot: 'lines',
        layout: { ...LABEL_LAYOUT, 'icon-image': 'isobarLabel', 'icon-rotation-alignment': 'viewport' },
        paint: { 'text-color': palette.neutral900 },
      },
    ],
  };
}

function createPressureCenterOverlay({ pressureCenters }: Isolines, t: TFunction<'forecasts'>): MapOverlay {
  const features = pressureCenters.map((center) =>
    createPointFeature(center, { letter: t(`pressureCenters.${center.type}`), color: CENTER_COLORS[center.type] }),
  );
  return {
    id: 'pressureCenters',
    source: createFeatureSource(features),
    layers: [
      {
        id: 'pressureCenters-discs',
        type: 'circle',
        slot: 'stations',
        paint: {
          'circle-radius': 12,
          'circle-color': palette.white,
          'circle-stroke-color': ['get', 'color'],
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'pressureCenters-letters',
        type: 'symbol',
        slot: 'stations',
        layout: {
          'text-field': ['get', 'letter'],
          'text-font': [MAP_FONTS.bold],
          'text-size': 16,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': ['get', 'color'] },
      },
    ],
  };
}

export function createIsolineOverlays(
  layerId: ForecastLayerId,
  isolines: Isolines,
  colors: MapColors,
  t: TFunction<'forecasts'>,
): MapOverlay[] {
  if (layerId === 'isotherms') {
    return [createIsothermOverlay(isolines)];
  }
  return [createIsobarOverlay(isolines, colors), createPressureCenterOverlay(isolines, t)];
}
