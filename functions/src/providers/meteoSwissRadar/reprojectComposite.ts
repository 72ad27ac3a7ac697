import { createGrid, FORECAST_PRODUCTS, listGridPositions } from '@favonio/domain';

import { createLazyLoader } from '../createLazyLoader';
import type { RadarScan } from '../RadarProvider';
import { COMPOSITE_GRID } from './compositeGrid';

/** Slightly finer than the composite's 1 km, so that nearest-neighbour resampling keeps small showers. */
const TARGET_GRID = createGrid(FORECAST_PRODUCTS.radar.bounds, 0.0112, 0.008);
const OUTSIDE_COMPOSITE_INDEX = COMPOSITE_GRID.columnCount * COMPOSITE_GRID.rowCount;

/** The index of the composite cell under each target cell. Projecting them takes about a second. */
const loadCompositeIndexes = createLazyLoader(async () => {
  const { default: proj4 } = await import('proj4');
  const { columnCount, rowCount, westEdgeM, northEdgeM, cellSizeM, projection } = COMPOSITE_GRID;
  const converter = proj4('WGS84', projection);
  return Uint32Array.from(listGridPositions(TARGET_GRID), ({ lat, lon }) => {
    const { x: eastingM, y: northingM } = converter.forward({ x: lon, y: lat });
    const column = Math.floor((eastingM - westEdgeM) / cellSizeM);
    const row = Math.floor((northEdgeM - northingM) / cellSizeM);
    const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
    return isInside ? row * columnCount + column : OUTSIDE_COMPOSITE_INDEX;
  });
});

/** Resamples rates on COMPOSITE_GRID to a latitude-longitude grid. */
export async function reprojectComposite(compositeRates: ArrayLike<number>): Promise<RadarScan> {
  const compositeIndexes = await loadCompositeIndexes();
  const ratesMmPerHour = new Float32Array(compositeIndexes.length);
  compositeIndexes.forEach((compositeIndex, cellIndex) => {
    ratesMmPerHour[cellIndex] = compositeRates[compositeIndex] ?? NaN;
  });
  return { grid: TARGET_GRID, ratesMmPerHour };
}
