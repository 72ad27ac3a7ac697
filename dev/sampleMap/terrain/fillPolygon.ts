import { createCanvas } from '@napi-rs/canvas';
import { extent } from 'd3-array';

import { createPath } from '../createPath';
import type { Grid, GridPoint } from '../grid';

const HALF_OPACITY = 128;

/** Sets the cells inside `rings` to `value`. */
export function fillPolygon(grid: Grid, rings: GridPoint[][], value: number): void {
  const [left = 0, right = 0] = extent(rings.flat(), ({ x }) => Math.floor(x));
  const [top = 0, bottom = 0] = extent(rings.flat(), ({ y }) => Math.floor(y));
  const width = right - left + 1;
  const height = bottom - top + 1;
  const context = createCanvas(width, height).getContext('2d');
  context.translate(-left, -top);
  context.fill(createPath(rings), 'evenodd');

  const { data } = context.getImageData(0, 0, width, height);
  for (let index = 0; index < width * height; index += 1) {
    if ((data[4 * index + 3] ?? 0) >= HALF_OPACITY) {
      grid.setValue(left + (index % width), top + Math.floor(index / width), value);
    }
  }
}
