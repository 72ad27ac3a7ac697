/** 0 up to `start`, 1 from `end`, and a smooth transition between them. */
export function calculateSmoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** 1 at the origin and 1/e at distance 1. */
export function calculateGaussian(x: number, y = 0): number {
  return Math.exp(-x * x - y * y);
}
