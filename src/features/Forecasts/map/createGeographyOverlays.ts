import { FORECAST_PRODUCTS, roundToDecimals, type ForecastRegion } from '@favonio/domain';

import geography from '@/assets/geography.json';
import type { MapLayer, MapOverlay } from '@/components/map/MapOverlay';

import { createBoundsRing, createGeometrySource } from './geoJsonSources';
import type { MapColors } from './mapColors';

const BORDER_STYLES = {
  europe: { 'line-width': 0.6, 'line-opacity': 0.5 },
  regional: { 'line-width': 1.3, 'line-opacity': 0.9 },
};

/** The inverse of encodeLine in scripts/geography. */
function decodeLine(differences: number[], resolutionDeg: number): number[][] {
  const coordinates: number[][] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < differences.length; index += 2) {
    x += differences[index] ?? 0;
    y += differences[index + 1] ?? 0;
    coordinates.push([roundToDecimals(x * resolutionDeg, 3), roundToDecimals(y * resolutionDeg, 3)]);
  }
  return coordinates;
}

function createSeaOverlay(colors: MapColors): MapOverlay {
  return {
    id: 'sea',
    source: createGeometrySource({ type: 'Polygon', coordinates: [createBoundsRing(FORECAST_PRODUCTS.europe.bounds)] }),
    layers: [{ id: 'sea-fill', type: 'fill', slot: 'baseMap', paint: { 'fill-color': colors.sea } }],
  };
}

function createLandOverlay(region: ForecastRegion, colors: MapColors): MapOverlay {
  const { landRings, resolutionDeg } = geography[region];
  const coordinates = landRings.map((ring) => [decodeLine(ring, resolutionDeg)]);
  const fillLayer: MapLayer = { id: 'land-fill', type: 'fill', slot: 'chart', paint: { 'fill-color': colors.land } };
  const coastLayer: MapLayer = {
    id: 'land-coast',
    type: 'line',
    slot: 'areas',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colors.coast, 'line-width': 0.7 },
  };
  return {
    id: 'land',
    source: createGeometrySource({ type: 'MultiPolygon', coordinates }),
    layers: region === 'europe' ? [fillLayer, coastLayer] : [coastLayer],
  };
}

function createBorderOverlay(region: ForecastRegion, colors: MapColors): MapOverlay {
  const { borderLines, resolutionDeg } = geography[region];
  const coordinates = borderLines.map((line) => decodeLine(line, resolutionDeg));
  return {
    id: 'borders',
    source: createGeometrySource({ type: 'MultiLineString', coordinates }),
    layers: [
      {
        id: 'borders-line',
        type: 'line',
        slot: 'areas',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.border, ...BORDER_STYLES[region] },
      },
    ],
  };
}

/** Coasts and borders above the field. Europe has no tiles, so it also gets sea and land below the field. */
export function createGeographyOverlays(region: ForecastRegion, colors: MapColors): MapOverlay[] {
  const outlines = [createLandOverlay(region, colors), createBorderOverlay(region, colors)];
  return region === 'europe' ? [createSeaOverlay(colors), ...outlines] : outlines;
}
