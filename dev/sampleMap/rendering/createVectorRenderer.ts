import type { SKRSContext2D } from '@napi-rs/canvas';

import { createPath } from '../createPath';
import type { Geography } from '../geography/readGeography';
import { drawPath, type TileViewport } from './tileViewport';

const MIN_CANTON_ZOOM = 7;
const COLORS = { canton: '#9a86ad70', river: '#7fb5d8', lake: '#c3e1f3', borderBand: '#b79cca38', border: '#8d7a9e' };

/** Returns a function that draws borders, rivers and lakes. */
export function createVectorRenderer(geography: Geography) {
  const cantons = createPath(geography.cantonBorders);
  const rivers = createPath(geography.valleys);
  const lakes = createPath(geography.lakes.flatMap(({ rings }) => rings));
  const border = createPath(geography.countryRings);

  return (context: SKRSContext2D, viewport: TileViewport): void => {
    const { zoom } = viewport;
    if (zoom >= MIN_CANTON_ZOOM) {
      drawPath(context, viewport, cantons, { strokeColor: COLORS.canton, strokeWidthPx: 1 });
    }
    drawPath(context, viewport, rivers, { strokeColor: COLORS.river, strokeWidthPx: 1.22 ** (zoom - 6) });
    drawPath(context, viewport, lakes, { fillColor: COLORS.lake, strokeColor: COLORS.river, strokeWidthPx: 1 });
    drawPath(context, viewport, border, { strokeColor: COLORS.borderBand, strokeWidthPx: zoom });
    drawPath(context, viewport, border, { strokeColor: COLORS.border, strokeWidthPx: 1.5 });
  };
}
