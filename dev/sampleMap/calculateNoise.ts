import { createNoise2D } from 'simplex-noise';

import { createSeededRandom } from '../procedural/createSeededRandom';

const getNoise = createNoise2D(createSeededRandom(1));

/** A value in [-1, 1]. The axes are rotated, because noise aligned with the grid erodes into diagonal streaks. */
export function calculateNoise(x: number, y: number, wavelengthCells: number): number {
  return getNoise((0.26 * x - 0.97 * y) / wavelengthCells, (0.97 * x + 0.26 * y) / wavelengthCells);
}
