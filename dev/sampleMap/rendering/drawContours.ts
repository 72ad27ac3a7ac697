import type { SKRSContext2D } from '@napi-rs/canvas';

import { Grid } from '../grid';
import { blendPixel, parseColor } from './blendPixel';
import { MARGIN_SAMPLES, type TileSamples } from './sampleTile';
import { IMAGE_SIZE_PX, PIXEL_RATIO } from './tileViewport';

const MIN_CONTOUR_ZOOM = 11;
const INDEX_CONTOUR_INTERVAL_M = 500;
const CONTOUR_COLOR = parseColor('#a0784b');
const CONTOUR_OPACITY = 0.45;

/** The share of a pixel that the nearest contour line covers. */
function calculateLineCoverage(altitudes: Grid, column: number, row: number, intervalM: number): number {
  const altitudeM = altitudes.getValue(column, row);
  const eastRiseM = altitudes.getValue(column + 1, row) - altitudeM;
  const southRiseM = altitudes.getValue(column, row + 1) - altitudeM;
  const riseM = Math.sqrt(eastRiseM * eastRiseM + southRiseM * southRiseM);
  if (riseM === 0) {
    return 0;
  }
  const levelM = Math.round(altitudeM / intervalM) * intervalM;
  const halfWidthPx = levelM % INDEX_CONTOUR_INTERVAL_M === 0 ? 1.4 : 0.95;
  return Math.min(1, halfWidthPx - Math.abs(altitudeM - levelM) / riseM);
}

export function drawContours(context: SKRSContext2D, { viewport, altitudes, opacities }: TileSamples): void {
  if (viewport.zoom < MIN_CONTOUR_ZOOM) {
    return;
  }
  const intervalM = viewport.zoom === MIN_CONTOUR_ZOOM ? 200 : 100;
  const image = context.getImageData(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const { width, height, data: pixels } = image;
  const samplesPerPixel = 1 / PIXEL_RATIO;
  const offsetSamples = MARGIN_SAMPLES + samplesPerPixel / 2;
  const pixelAltitudes = new Grid(0, width + 1, height + 1).fillCells((column, row) =>
    altitudes.interpolateBilinear(offsetSamples + column * samplesPerPixel, offsetSamples + row * samplesPerPixel),
  );

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const lineCoverage = calculateLineCoverage(pixelAltitudes, column, row, intervalM);
      if (lineCoverage > 0) {
        const mapOpacity = opacities.interpolateBilinear(column * samplesPerPixel, row * samplesPerPixel);
        blendPixel(pixels, row * width + column, CONTOUR_COLOR, CONTOUR_OPACITY * lineCoverage * mapOpacity);
      }
    }
  }
  context.putImageData(image, 0, 0);
}
