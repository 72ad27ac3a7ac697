import {
  getGridPosition,
  roundToDecimals,
  type Field,
  type ForecastIsolineLayer,
  type Grid,
  type Isolines,
} from '@favonio/domain';
import { extent, range } from 'd3-array';
import { contours } from 'd3-contour';

import { findPressureCenters } from './findPressureCenters';
import { convertDegreesToCells, smoothField } from './smoothField';

/** Removes the quantisation steps, and the noise that the reduction to sea level leaves over mountains. */
const SMOOTHING_RADIUS_DEG = 0.5;
const MIN_LINE_LENGTH_DEG = 6;
const COORDINATE_DECIMAL_COUNT = 2;

interface GridPoint {
  column: number;
  row: number;
}

/** d3-contour closes each ring along the edge of the data. Those parts are no isolines, so the ring is split there. */
function splitAtDataEdge(grid: Grid, values: number[], ring: GridPoint[]): GridPoint[][] {
  const hasValue = (column: number, row: number) =>
    column >= 0 && column < grid.columnCount && Number.isFinite(values[row * grid.columnCount + column]);
  const lines: GridPoint[][] = [[]];
  for (const { column, row } of ring) {
    if (hasValue(Math.floor(column), Math.floor(row)) && hasValue(Math.ceil(column), Math.ceil(row))) {
      lines.at(-1)?.push({ column, row });
    } else {
      lines.push([]);
    }
  }
  // The ring starts at an arbitrary point, so its last part continues in its first.
  const [firstLine = [], ...otherLines] = lines;
  const lastLine = otherLines.pop() ?? [];
  return [[...lastLine, ...firstLine], ...otherLines];
}

function convertToCoordinates(grid: Grid, { column, row }: GridPoint): [number, number] {
  const { lat, lon } = getGridPosition(grid, column, row);
  return [roundToDecimals(lon, COORDINATE_DECIMAL_COUNT), roundToDecimals(lat, COORDINATE_DECIMAL_COUNT)];
}

function traceLevel(grid: Grid, values: number[], value: number): Isolines['lines'] {
  const rings = contours().size([grid.columnCount, grid.rowCount]).contour(values, value).coordinates.flat();
  // d3-contour puts the centre of the first cell at (0.5, 0.5).
  const gridRings = rings.map((ring) => ring.map(([x = NaN, y = NaN]) => ({ column: x - 0.5, row: y - 0.5 })));
  return gridRings
    .flatMap((ring) => splitAtDataEdge(grid, values, ring))
    .filter((line) => line.length >= convertDegreesToCells(grid, MIN_LINE_LENGTH_DEG))
    .map((line) => ({ value, coordinates: line.map((point) => convertToCoordinates(grid, point)) }));
}

export function traceIsolines({ quantity, isolineInterval }: ForecastIsolineLayer, field: Field): Isolines {
  const values = smoothField(field, SMOOTHING_RADIUS_DEG);
  const [minValue = 0, maxValue = 0] = extent(values);
  const levels = range(Math.ceil(minValue / isolineInterval) * isolineInterval, maxValue, isolineInterval);
  return {
    lines: levels.flatMap((level) => traceLevel(field.grid, values, level)),
    pressureCenters: quantity === 'pressure' ? findPressureCenters(field) : [],
  };
}
