import { COUNTRY_BOUNDS, getAirspaceCategory, type FederalArea, type Rings } from '@favonio/domain';
import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';

import { airspaceColors } from '@/constants/airspaceColors';

import { createSampleAirspaceProvider } from '../../sampleProviders/createSampleAirspaceProvider';
import { createSampleProtectedAreaProvider } from '../../sampleProviders/createSampleProtectedAreaProvider';
import { createPath } from '../createPath';
import { projectToGrid } from '../grid';
import { drawPath, IMAGE_SIZE_PX, type TileViewport } from './tileViewport';

const CHART_TINT = '#f2dc8230';
/** Appended to a #rrggbb colour. */
const TRANSLUCENT_ALPHA = '45';
const FEDERAL_AREA_COLORS: Record<FederalArea['type'], string> = { restZone: '#d6453d', huntingBan: '#d9a400' };

function createPolygonPath(rings: Rings): Path2D {
  return createPath(rings.map((ring) => ring.map(([lon, lat]) => projectToGrid({ lat, lon }))));
}

/** Draws the sample airspace with the banded outlines of a printed chart. */
export async function drawGliderChart(context: SKRSContext2D, viewport: TileViewport): Promise<void> {
  const { zones } = await createSampleAirspaceProvider().fetchZones('airspaces');
  context.fillStyle = CHART_TINT;
  context.fillRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  for (const zone of zones) {
    const path = createPolygonPath(zone.rings);
    const color = airspaceColors[getAirspaceCategory(zone)];
    drawPath(context, viewport, path, { strokeColor: color + TRANSLUCENT_ALPHA, strokeWidthPx: 2 * viewport.zoom - 8 });
    drawPath(context, viewport, path, { strokeColor: color, strokeWidthPx: 2 });
  }
}

/** Draws the areas that the sample point query finds, so that the map and the long press agree. */
export async function drawFederalAreas(
  context: SKRSContext2D,
  viewport: TileViewport,
  type: FederalArea['type'],
): Promise<void> {
  const areas = await createSampleProtectedAreaProvider().fetchAreas(COUNTRY_BOUNDS);
  const color = FEDERAL_AREA_COLORS[type];
  const style = { fillColor: color + TRANSLUCENT_ALPHA, strokeColor: color, strokeWidthPx: 2.5 };
  for (const rings of areas.filter((area) => area.type === type).flatMap(({ polygons }) => polygons)) {
    drawPath(context, viewport, createPolygonPath(rings), style);
  }
}
