import { projectToMercator, type Position } from '@favonio/domain';

import { calculateSmoothstep } from '../procedural/curves';

/** The sample map measures in cells of about 300 m. The Web Mercator world is this many cells wide. */
export const WORLD_WIDTH_CELLS = 92_160;
export const CELL_SIZE_M = 298;
export const GRID_ORIGIN = { x: 47_488, y: 32_000 };
export const GRID_WIDTH = 1408;
export const GRID_HEIGHT = 1024;
const EDGE_FADE_CELLS = 40;

/** Cells east and south of GRID_ORIGIN. */
export interface GridPoint {
  x: number;
  y: number;
}

export interface Vertex extends GridPoint {
  altitudeM: number;
}

export function projectToGrid(position: Position): GridPoint {
  const { x, y } = projectToMercator(position);
  return { x: x * WORLD_WIDTH_CELLS - GRID_ORIGIN.x, y: y * WORLD_WIDTH_CELLS - GRID_ORIGIN.y };
}

/** 1 inside the grid, falling to 0 at its edges. */
export function calculateEdgeFade(x: number, y: number): number {
  return calculateSmoothstep(0, EDGE_FADE_CELLS, Math.min(x, y, GRID_WIDTH - x, GRID_HEIGHT - y));
}

/** One number per cell, row by row. Coordinates outside the grid read the nearest edge. */
export class Grid {
  readonly data: Float32Array;

  constructor(
    initialValue = 0,
    readonly width = GRID_WIDTH,
    readonly height = GRID_HEIGHT,
  ) {
    this.data = new Float32Array(width * height).fill(initialValue);
  }

  getIndex(column: number, row: number): number {
    return Math.min(this.height - 1, Math.max(0, row)) * this.width + Math.min(this.width - 1, Math.max(0, column));
  }

  getValue(column: number, row: number): number {
    return this.data[this.getIndex(column, row)] ?? NaN;
  }

  /** Sets the cell that contains the point. */
  setValue(x: number, y: number, value: number): void {
    this.data[this.getIndex(Math.floor(x), Math.floor(y))] = value;
  }

  /** Replaces every value in place, from the north-west. */
  fillCells(calculateValue: (column: number, row: number) => number): this {
    for (let row = 0; row < this.height; row += 1) {
      for (let column = 0; column < this.width; column += 1) {
        this.data[row * this.width + column] = calculateValue(column, row);
      }
    }
    return this;
  }

  interpolateBilinear(x: number, y: number): number {
    const column = Math.floor(x - 0.5);
    const row = Math.floor(y - 0.5);
    const eastWeight = x - 0.5 - column;
    const north = this.getValue(column, row) * (1 - eastWeight) + this.getValue(column + 1, row) * eastWeight;
    const south = this.getValue(column, row + 1) * (1 - eastWeight) + this.getValue(column + 1, row + 1) * eastWeight;
    return north + (south - north) * (y - 0.5 - row);
  }

  /** A quadratic B-spline, whose gradient is continuous, so that the shading shows no cell edges. */
  interpolateSpline(x: number, y: number): number {
    const row = Math.floor(y);
    return blendSpline(
      this.interpolateRow(x, row - 1),
      this.interpolateRow(x, row),
      this.interpolateRow(x, row + 1),
      y - row,
    );
  }

  private interpolateRow(x: number, row: number): number {
    const column = Math.floor(x);
    return blendSpline(
      this.getValue(column - 1, row),
      this.getValue(column, row),
      this.getValue(column + 1, row),
      x - column,
    );
  }
}

function blendSpline(previous: number, current: number, next: number, fraction: number): number {
  return (
    current + ((previous - current) * (1 - fraction) * (1 - fraction) + (next - current) * fraction * fraction) / 2
  );
}
