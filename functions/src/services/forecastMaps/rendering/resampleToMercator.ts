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

function interpolateWindSpeed(field: Field, column: number, row: number): number {
  return Math.sqrt(interpolateField(field, column, row, 0) ** 2 + interpolateField(field, column, row, 1) ** 2);
}

/** The grid's rows are evenly spaced in latitude, and the raster's rows in Web Mercator. */
export function resampleToMercator(layer: ForecastImageLayer, field: Field): ValueRaster {
  const { bounds, columnCount } = field.grid;
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const width = layer.imageWidthPx;
  const height = Math.round((width * (southEast.y - northWest.y)) / (southEast.x - northWest.x));
  const interpolateValue = layer.quantity === 'wind' ? interpolateWindSpeed : interpolateField;

  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y += 1) {
    const mercatorY = interpolateLinear(northWest.y, southEast.y, (y + 0.5) / height);
    const row = getGridRow(field.grid, unprojectFromMercator({ x: northWest.x, y: mercatorY }).lat);
    for (let x = 0; x < width; x += 1) {
      values[y * width + x] = interpolateValue(field, ((x + 0.5) / width) * (columnCount - 1), row);
    }
  }
  return { width, height, values };
}
