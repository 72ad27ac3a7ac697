/** 0 up to `start`, 1 from `end`, and a smooth transition between them. */
export function calculateSmoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** 1 at the origin, 1/e at distance 1, and 0 from distance 4. */
export function calculateGaussian(x: number, y = 0): number {
  const squaredDistance = x * x + y * y;
  return squaredDistance < 16 ? Math.exp(-squaredDistance) : 0;
}
