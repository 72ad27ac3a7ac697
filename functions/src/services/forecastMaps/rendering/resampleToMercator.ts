import {
  getGridRow,
  interpolateField,
  interpolateLinear,
  projectToMercator,
  unprojectFromMercator,
  type Field,
  type ForecastImageLayer,
} from '@favonio/domain';

export interface ValueRaster {
  width: number;
  height: number;
  /** Row by row from the north-west. NaN where the field has no value. */
  values: Float32Array;
}

/** Interpolates between the grid's rows once for each column, which is several times faster than for each pixel. */
function resampleRow(field: Field, row: number, width: number, channelIndex = 0): Float32Array {
  const { columnCount } = field.grid;
  const columnValues = new Float32Array(columnCount).map((_, column) =>
    interpolateField(field, column, row, channelIndex),
  );
  const values = new Float32Array(width);
  for (let x = 0; x < width; x += 1) {
    const column = ((x + 0.5) / width) * (columnCount - 1);
    const westColumn = Math.floor(column);
    const westValue = columnValues[westColumn] ?? NaN;
    const eastValue = columnValues[westColumn + 1] ?? NaN;
    const isDataEdge = Number.isNaN(westValue) !== Number.isNaN(eastValue);
    values[x] = isDataEdge
      ? interpolateField(field, column, row, channelIndex)
      : interpolateLinear(westValue, eastValue, column - westColumn);
  }
  return values;
}

function resampleWindSpeedRow(field: Field, row: number, width: number): Float32Array {
  const eastwardKmh = resampleRow(field, row, width, 0);
  const northwardKmh = resampleRow(field, row, width, 1);
  const speedsKmh = new Float32Array(width);
  for (let x = 0; x < width; x += 1) {
    speedsKmh[x] = Math.sqrt((eastwardKmh[x] ?? NaN) ** 2 + (northwardKmh[x] ?? NaN) ** 2);
  }
  return speedsKmh;
}

/** The grid's rows are evenly spaced in latitude, and the raster's rows in Web Mercator. */
export function resampleToMercator(layer: ForecastImageLayer, field: Field): ValueRaster {
  const { bounds } = field.grid;
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const width = layer.imageWidthPx;
  const height = Math.round((width * (southEast.y - northWest.y)) / (southEast.x - northWest.x));
  const resampleValues = layer.quantity === 'wind' ? resampleWindSpeedRow : resampleRow;

  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y += 1) {
    const mercatorY = interpolateLinear(northWest.y, southEast.y, (y + 0.5) / height);
    const row = getGridRow(field.grid, unprojectFromMercator({ x: northWest.x, y: mercatorY }).lat);
    values.set(resampleValues(field, row, width), y * width);
  }
  return { width, height, values };
}
