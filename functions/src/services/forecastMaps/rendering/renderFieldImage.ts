import {
  getGridRow,
  getTranslucentColor,
  interpolateField,
  interpolateLinear,
  MISSING_CELL_COLORS,
  projectToMercator,
  unprojectFromMercator,
  type ColorScale,
  type Field,
  type ForecastImageLayer,
} from '@favonio/domain';

const BYTES_PER_PIXEL = 4;
const TRANSPARENT_RGBA = 0;
const HATCH_PERIOD_PX = 10;
const HATCH_STRIPE_WIDTH_PX = 3;
const HATCH_OPACITY = 0.85;

function packRgba(color: string, opacity: number): number {
  return parseInt(getTranslucentColor({ color, opacity }).slice(1), 16);
}

const HATCH_STRIPE_RGBA = packRgba(MISSING_CELL_COLORS.stripe, HATCH_OPACITY);
const HATCH_BACKGROUND_RGBA = packRgba(MISSING_CELL_COLORS.background, HATCH_OPACITY);

function getHatchRgba(x: number, y: number): number {
  return (x + y) % HATCH_PERIOD_PX < HATCH_STRIPE_WIDTH_PX ? HATCH_STRIPE_RGBA : HATCH_BACKGROUND_RGBA;
}

function createColorLookup({ stops, decimalCount }: ColorScale): (value: number) => number {
  const halfRoundingStep = 0.5 / 10 ** decimalCount;
  const descendingBands = stops
    .map(({ minimum, color, opacity }) => ({ threshold: minimum - halfRoundingStep, rgba: packRgba(color, opacity) }))
    .reverse();
  return (value) => descendingBands.find((band) => value >= band.threshold)?.rgba ?? TRANSPARENT_RGBA;
}

function interpolateWindSpeed(field: Field, column: number, row: number): number {
  return Math.sqrt(interpolateField(field, column, row, 0) ** 2 + interpolateField(field, column, row, 1) ** 2);
}

/** The grid's rows are evenly spaced in latitude, and the image's rows in Web Mercator. */
function resampleToMercator(layer: ForecastImageLayer, field: Field) {
  const { bounds, columnCount } = field.grid;
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const width = layer.imageWidthPx;
  const height = Math.round((width * (southEast.y - northWest.y)) / (southEast.x - northWest.x));
  const interpolateValue = layer.quantity === 'wind' ? interpolateWindSpeed : interpolateField;
  const getRgba = createColorLookup(layer.colorScale);

  const pixels = new DataView(new ArrayBuffer(width * height * BYTES_PER_PIXEL));
  for (let y = 0; y < height; y += 1) {
    const mercatorY = interpolateLinear(northWest.y, southEast.y, (y + 0.5) / height);
    const row = getGridRow(field.grid, unprojectFromMercator({ x: northWest.x, y: mercatorY }).lat);
    for (let x = 0; x < width; x += 1) {
      const value = interpolateValue(field, ((x + 0.5) / width) * (columnCount - 1), row);
      pixels.setUint32((y * width + x) * BYTES_PER_PIXEL, Number.isNaN(value) ? getHatchRgba(x, y) : getRgba(value));
    }
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
}

/** A palette PNG whose edges are the bounds of the field's grid. */
export async function renderFieldImage(layer: ForecastImageLayer, field: Field): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const { pixels, width, height } = resampleToMercator(layer, field);
  return sharp(pixels, { raw: { width, height, channels: BYTES_PER_PIXEL } })
    .png({ palette: true, dither: 0, effort: 1 })
    .toBuffer();
}
