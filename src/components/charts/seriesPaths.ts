import { MINUTE_MS } from '@favonio/domain';
import { median, pairs } from 'd3-array';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ChartScale } from './PlotArea';

/** One missing point is bridged; two or more are a gap. */
const MAX_STEP_FACTOR = 2.5;
/** No series has a regular step above one hour. */
const MAX_BRIDGED_STEP_MS = 90 * MINUTE_MS;

export interface SeriesPoint {
  timeMs: number;
  value: number | null;
}

/** Inserts a null point into each gap. The regular step differs between sources, so it is taken from the series. */
function markGaps(points: SeriesPoint[]): SeriesPoint[] {
  const regularStepMs = median(pairs(points, (previous, next) => next.timeMs - previous.timeMs)) ?? 0;
  const maxStepMs = Math.min(regularStepMs * MAX_STEP_FACTOR, MAX_BRIDGED_STEP_MS);
  return points.flatMap((point, pointIndex) => {
    const previous = points[pointIndex - 1];
    return previous && point.timeMs - previous.timeMs > maxStepMs ? [{ ...point, value: null }, point] : point;
  });
}

/** An SVG path through points in time order. It is open at null values and at gaps. */
export function createLinePath(points: SeriesPoint[], xScale: ChartScale, yScale: ChartScale): string {
  const createPath = line<SeriesPoint>()
    .defined((point) => point.value !== null)
    .x((point) => xScale(point.timeMs))
    .y((point) => yScale(point.value ?? NaN))
    .curve(curveMonotoneX);
  return createPath(markGaps(points)) ?? '';
}

/** The area between the line of createLinePath and the coordinate `baselineY`. */
export function createAreaPath(
  points: SeriesPoint[],
  xScale: ChartScale,
  yScale: ChartScale,
  baselineY: number,
): string {
  const createPath = area<SeriesPoint>()
    .defined((point) => point.value !== null)
    .x((point) => xScale(point.timeMs))
    .y0(baselineY)
    .y1((point) => yScale(point.value ?? NaN))
    .curve(curveMonotoneX);
  return createPath(markGaps(points)) ?? '';
}
