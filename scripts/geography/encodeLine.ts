import { clampNumber, type Bounds } from '@favonio/domain';
import type { Position as Coordinates } from 'geojson';

interface LatticePoint {
  x: number;
  y: number;
}

export interface LineEncoding {
  bounds: Bounds;
  resolutionDeg: number;
}

/** Points closer to their predecessor than this many lattice steps add nothing visible. */
const MIN_SEGMENT_STEP_COUNT = 3;

/** Clamping projects the parts outside the bounds onto their edge, which keeps a polygon's fill correct inside them. */
function snapToLattice([lon = NaN, lat = NaN]: Coordinates, { bounds, resolutionDeg }: LineEncoding): LatticePoint {
  return {
    x: Math.round(clampNumber(lon, bounds.west, bounds.east) / resolutionDeg),
    y: Math.round(clampNumber(lat, bounds.south, bounds.north) / resolutionDeg),
  };
}

function isOnAxisParallel(points: (LatticePoint | undefined)[]): boolean {
  return points.every((point) => point?.x === points[0]?.x) || points.every((point) => point?.y === points[0]?.y);
}

/** The line as alternating x and y differences in lattice steps, starting from (0, 0). */
export function encodeLine(line: Coordinates[], encoding: LineEncoding): number[] {
  const points = line.map((coordinates) => snapToLattice(coordinates, encoding));
  const differences: number[] = [];
  let previous = { x: 0, y: 0 };
  points.forEach((point, pointIndex) => {
    const isEndPoint = pointIndex === 0 || pointIndex === points.length - 1;
    const isDistant = Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_SEGMENT_STEP_COUNT;
    if (isEndPoint || (isDistant && !isOnAxisParallel([previous, point, points[pointIndex + 1]]))) {
      differences.push(point.x - previous.x, point.y - previous.y);
      previous = point;
    }
  });
  return differences;
}
