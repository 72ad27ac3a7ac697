import { interpolateLinear } from '@favonio/domain';
import { pairs, range } from 'd3-array';

import { calculateNoise } from '../calculateNoise';
import type { Vertex } from '../grid';

/** A longer cut opens gaps where a tributary joins a river. */
const MAX_CORNER_CUT_CELLS = 1.2;
const SAMPLE_SPACING_CELLS = 0.5;

function calculateLength(start: Vertex, end: Vertex): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function interpolateVertex(start: Vertex, end: Vertex, fraction: number): Vertex {
  return {
    x: interpolateLinear(start.x, end.x, fraction),
    y: interpolateLinear(start.y, end.y, fraction),
    altitudeM: interpolateLinear(start.altitudeM, end.altitudeM, fraction),
  };
}

export function displaceVertex({ x, y, altitudeM }: Vertex, amplitudeCells: number, wavelengthCells: number): Vertex {
  return {
    x: x + amplitudeCells * calculateNoise(x, y, wavelengthCells),
    y: y + amplitudeCells * calculateNoise(y, x, wavelengthCells),
    altitudeM,
  };
}

/** One pass of Chaikin's algorithm that keeps both ends. */
export function cutCorners(line: Vertex[]): Vertex[] {
  const innerVertices = pairs(line).flatMap(([start, end]) => {
    const fraction = Math.min(0.25, MAX_CORNER_CUT_CELLS / calculateLength(start, end));
    return [interpolateVertex(start, end, fraction), interpolateVertex(start, end, 1 - fraction)];
  });
  return [...line.slice(0, 1), ...innerVertices, ...line.slice(-1)];
}

/** Returns a line that touches every cell on its way and bends between the given vertices. */
export function resampleWithBends(line: Vertex[]): Vertex[] {
  const vertices = pairs(line).flatMap(([start, end]) => {
    const length = calculateLength(start, end);
    return range(0, 1, SAMPLE_SPACING_CELLS / length).map((fraction) => {
      const amplitudeCells = Math.min(3, 0.4 * fraction * (1 - fraction) * length);
      return displaceVertex(interpolateVertex(start, end, fraction), amplitudeCells, 32);
    });
  });
  return [...vertices, ...line.slice(-1)];
}
