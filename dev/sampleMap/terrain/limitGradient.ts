import type { Grid } from '../grid';

/**
 * Lowers values in place until neighbours differ by at most `maxStep` per cell (a two-pass chamfer transform). With a
 * step of 1, a grid of zeros and infinities becomes the distance to the nearest zero.
 */
export function limitGradient(grid: Grid, maxStep: number): Grid {
  const diagonalStep = Math.SQRT2 * maxStep;
  for (let passIndex = 0; passIndex < 2; passIndex += 1) {
    grid.fillCells((column, row) =>
      Math.min(
        grid.getValue(column, row),
        Math.min(grid.getValue(column - 1, row), grid.getValue(column, row - 1)) + maxStep,
        Math.min(grid.getValue(column - 1, row - 1), grid.getValue(column + 1, row - 1)) + diagonalStep,
      ),
    );
    // Reversing rotates the grid by 180°, so the second pass starts from the opposite corner.
    grid.data.reverse();
  }
  return grid;
}
