import {
  getTranslucentColor,
  MISSING_CELL_COLORS,
  type ColorScale,
  type Field,
  type ForecastImageLayer,
} from '@favonio/domain';

import { resampleToMercator, type ValueRaster } from './resampleToMercator';

const BYTES_PER_PIXEL = 4;
const TRANSPARENT_RGBA = 0;
const HATCH_PERIOD_PX = 10;
const HATCH_STRIPE_WIDTH_PX = 3;
const HATCH_OUTLINE_WIDTH_PX = 2;
const HATCH_OPACITY = 0.85;
/** Level 9 is much slower and saves about 2 %. */
const PNG_COMPRESSION_LEVEL = 8;

function packRgba(color: string, opacity: number): number {
  return parseInt(getTranslucentColor({ color, opacity }).slice(1), 16);
}

const HATCH_STRIPE_RGBA = packRgba(MISSING_CELL_COLORS.stripe, HATCH_OPACITY);
const HATCH_BACKGROUND_RGBA = packRgba(MISSING_CELL_COLORS.background, HATCH_OPACITY);
const HATCH_OUTLINE_RGBA = packRgba(MISSING_CELL_COLORS.outline, 1);

function hasValue({ width, values }: ValueRaster, x: number, y: number): boolean {
  return x >= 0 && x < width && Number.isFinite(values[y * width + x]);
}

function getHatchRgba(raster: ValueRaster, x: number, y: number): number {
  const isOutline =
    hasValue(raster, x - HATCH_OUTLINE_WIDTH_PX, y) ||
    hasValue(raster, x + HATCH_OUTLINE_WIDTH_PX, y) ||
    hasValue(raster, x, y - HATCH_OUTLINE_WIDTH_PX) ||
    hasValue(raster, x, y + HATCH_OUTLINE_WIDTH_PX);
  if (isOutline) {
    return HATCH_OUTLINE_RGBA;
  }
  return (x + y) % HATCH_PERIOD_PX < HATCH_STRIPE_WIDTH_PX ? HATCH_STRIPE_RGBA : HATCH_BACKGROUND_RGBA;
}

function createColorLookup({ stops, decimalCount }: ColorScale): (value: number) => number {
  const halfRoundingStep = 0.5 / 10 ** decimalCount;
  const descendingBands = stops
    .map(({ minimum, color, opacity }) => ({ threshold: minimum - halfRoundingStep, rgba: packRgba(color, opacity) }))
    .reverse();
  return (value) => descendingBands.find((band) => value >= band.threshold)?.rgba ?? TRANSPARENT_RGBA;
}

function convertToPixels(raster: ValueRaster, colorScale: ColorScale): Uint8Array {
  const { width, values } = raster;
  const getRgba = createColorLookup(colorScale);
  const pixels = new DataView(new ArrayBuffer(values.length * BYTES_PER_PIXEL));
  for (let pixelIndex = 0; pixelIndex < values.length; pixelIndex += 1) {
    const value = values[pixelIndex] ?? NaN;
    const rgba = Number.isNaN(value)
      ? getHatchRgba(raster, pixelIndex % width, Math.floor(pixelIndex / width))
      : getRgba(value);
    pixels.setUint32(pixelIndex * BYTES_PER_PIXEL, rgba);
  }
  return new Uint8Array(pixels.buffer);
}

/** A palette PNG whose edges are the bounds of the field's grid. */
export async function renderFieldImage(layer: ForecastImageLayer, field: Field): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const raster = resampleToMercator(layer, field);
  const { width, height } = raster;
  return sharp(convertToPixels(raster, layer.colorScale), { raw: { width, height, channels: BYTES_PER_PIXEL } })
    .png({ palette: true, dither: 0, effort: 1, compressionLevel: PNG_COMPRESSION_LEVEL })
    .toBuffer();
}
