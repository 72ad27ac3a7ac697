import { Path2D } from '@napi-rs/canvas';

import type { GridPoint } from './grid';

/** A canvas path in grid coordinates. */
export function createPath(lines: GridPoint[][]): Path2D {
  const formatLine = (line: GridPoint[]) => `M${line.map(({ x, y }) => `${x.toFixed(3)} ${y.toFixed(3)}`).join('L')}`;
  return new Path2D(lines.map(formatLine).join(''));
}
