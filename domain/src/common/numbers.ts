export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds half away from zero, so that opposite values round symmetrically. Never returns -0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * factor) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function interpolateLinear(startValue: number, endValue: number, fraction: number): number {
  return startValue + (endValue - startValue) * fraction;
}
