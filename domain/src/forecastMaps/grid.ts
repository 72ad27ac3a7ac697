import { interpolateLinear } from '../common';
import type { Bounds, Position } from '../geometry';

/** A regular latitude-longitude grid. Cells are stored row by row from the south-west. */
export interface Grid {
  /** The centres of the outermost cells. */
  bounds: Bounds;
  columnCount: number;
  rowCount: number;
}

export function createGrid(bounds: Bounds, lonSpacingDeg: number, latSpacingDeg = lonSpacingDeg): Grid {
  return {
    bounds,
    columnCount: Math.round((bounds.east - bounds.west) / lonSpacingDeg) + 1,
    rowCount: Math.round((bounds.north - bounds.south) / latSpacingDeg) + 1,
  };
}

/** Fractional between cell centres. */
export function getGridColumn({ bounds, columnCount }: Grid, lon: number): number {
  return ((lon - bounds.west) / (bounds.east - bounds.west)) * (columnCount - 1);
}

/** Fractional between cell centres. */
export function getGridRow({ bounds, rowCount }: Grid, lat: number): number {
  return ((lat - bounds.south) / (bounds.north - bounds.south)) * (rowCount - 1);
}

export function getGridPosition({ bounds, columnCount, rowCount }: Grid, column: number, row: number): Position {
  return {
    lat: interpolateLinear(bounds.south, bounds.north, row / (rowCount - 1)),
    lon: interpolateLinear(bounds.west, bounds.east, column / (columnCount - 1)),
  };
}

/** The centre of each cell, in storage order. */
export function listGridPositions(grid: Grid): Position[] {
  return Array.from({ length: grid.columnCount * grid.rowCount }, (_, cellIndex) =>
    getGridPosition(grid, cellIndex % grid.columnCount, Math.floor(cellIndex / grid.columnCount)),
  );
}
