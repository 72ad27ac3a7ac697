import { getOrientationDeg, ORIENTATIONS, RADIANS_PER_DEGREE, type Orientation } from '@favonio/domain';
import { arc } from 'd3-shape';

const HALF_WEDGE_DEG = 180 / ORIENTATIONS.length;

export interface RoseRadii {
  innerRadius: number;
  outerRadius: number;
}

/** Relative to the rose's centre, with north up. */
export function getRosePoint(angleDeg: number, radius: number): { x: number; y: number } {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function createWedgePath(orientation: Orientation, radii: RoseRadii): string {
  const centerDeg = getOrientationDeg(orientation);
  const startAngle = (centerDeg - HALF_WEDGE_DEG) * RADIANS_PER_DEGREE;
  const endAngle = (centerDeg + HALF_WEDGE_DEG) * RADIANS_PER_DEGREE;
  return arc()({ ...radii, startAngle, endAngle }) ?? '';
}
