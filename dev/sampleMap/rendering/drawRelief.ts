import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import { calculateSmoothstep } from '../../procedural/curves';
import { calculateNoise } from '../calculateNoise';
import { CELL_SIZE_M } from '../grid';
import type { Terrain } from '../terrain/createTerrain';
import { blendPixel, parseColor } from './blendPixel';
import { MARGIN_SAMPLES, type TileSamples } from './sampleTile';
import { IMAGE_SIZE_PX } from './tileViewport';

const COLORS = {
  meadow: parseColor('#ecf2dc'),
  forest: parseColor('#d5e7c4'),
  settlement: parseColor('#e6dfd6'),
  rock: parseColor('#f1f0e9'),
  snow: parseColor('#f4faff'),
  highlight: parseColor('#fffef2'),
  shadow: parseColor('#425674'),
  background: parseColor('#f6f5ec'),
};

interface Surface {
  pixelIndex: number;
  x: number;
  y: number;
  altitudeM: number;
  /** In metres per metre. */
  slope: number;
  /** 1 on a slope that faces the light in the north-west, and -1 on the opposite slope. */
  exposure: number;
}

function getSurface(
  { viewport, cellsPerSample, altitudes, opacities }: TileSamples,
  column: number,
  row: number,
): Surface {
  const paddedColumn = column + MARGIN_SAMPLES;
  const paddedRow = row + MARGIN_SAMPLES;
  const eastRiseM = altitudes.getValue(paddedColumn + 1, paddedRow) - altitudes.getValue(paddedColumn - 1, paddedRow);
  const southRiseM = altitudes.getValue(paddedColumn, paddedRow + 1) - altitudes.getValue(paddedColumn, paddedRow - 1);
  const riseM = Math.sqrt(eastRiseM * eastRiseM + southRiseM * southRiseM);
  return {
    pixelIndex: opacities.getIndex(column, row),
    x: viewport.left + (column + 0.5) * cellsPerSample,
    y: viewport.top + (row + 0.5) * cellsPerSample,
    altitudeM: altitudes.getValue(paddedColumn, paddedRow),
    slope: riseM / (2 * cellsPerSample * CELL_SIZE_M),
    exposure: riseM === 0 ? 0 : (Math.SQRT1_2 * (eastRiseM + southRiseM)) / riseM,
  };
}

function paintLandCover(pixels: Uint8ClampedArray, surface: Surface, terrain: Terrain, edgeWidth: number): void {
  const { pixelIndex, x, y, slope } = surface;
  const noise = 0.5 * calculateNoise(x, y, 9) + 0.22 * calculateNoise(x, y, 2.6);
  const altitudeM = surface.altitudeM + 120 * noise;
  const forestScore =
    noise - 0.48 + calculateSmoothstep(0, 0.3, slope) - 2 * calculateSmoothstep(1500, 2200, altitudeM);
  const settlementScore =
    Math.min(2, terrain.populationPerCell.interpolateBilinear(x, y) / 48) - 1 + 0.6 * noise - 2 * slope;

  blendPixel(pixels, pixelIndex, COLORS.meadow, 1);
  blendPixel(pixels, pixelIndex, COLORS.forest, calculateSmoothstep(-edgeWidth, edgeWidth, forestScore));
  blendPixel(pixels, pixelIndex, COLORS.settlement, calculateSmoothstep(-edgeWidth, edgeWidth, settlementScore));
  blendPixel(pixels, pixelIndex, COLORS.rock, calculateSmoothstep(1900, 2400, altitudeM));
  blendPixel(pixels, pixelIndex, COLORS.background, 0.8 * (1 - terrain.countryMask.interpolateBilinear(x, y)));
  blendPixel(pixels, pixelIndex, COLORS.snow, calculateSmoothstep(2780, 2860, altitudeM));
}

function paintHillshade(
  pixels: Uint8ClampedArray,
  { pixelIndex, slope, exposure }: Surface,
  exaggeration: number,
): void {
  const tangent = slope * exaggeration;
  const sine = tangent / Math.sqrt(1 + tangent * tangent);
  blendPixel(pixels, pixelIndex, COLORS.highlight, 0.4 * sine * exposure);
  blendPixel(pixels, pixelIndex, COLORS.shadow, 0.34 * sine * (0.7 - exposure));
}

export function drawRelief(context: SKRSContext2D, samples: TileSamples, terrain: Terrain): void {
  const { width, height } = samples.opacities;
  const edgeWidth = Math.min(0.6, 0.015 + 0.2 * samples.cellsPerSample);
  const exaggeration = 1.17 ** Math.max(0, 12.5 - samples.viewport.zoom);
  const image = context.createImageData(width, height);
  const pixels = image.data.fill(255);

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const opacity = samples.opacities.getValue(column, row);
      if (opacity > 0) {
        const surface = getSurface(samples, column, row);
        paintLandCover(pixels, surface, terrain, edgeWidth);
        paintHillshade(pixels, surface, exaggeration);
      }
      blendPixel(pixels, row * width + column, COLORS.background, 1 - opacity);
    }
  }

  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(image, 0, 0);
  context.drawImage(canvas, 0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
}
