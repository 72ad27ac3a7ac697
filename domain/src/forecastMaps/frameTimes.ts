import type { ForecastManifest, ForecastProductId } from './forecastProducts';

/** The times on the slider: all of the radar's, and a model's from the last step that is not in the future. */
export function listFrameTimes(productId: ForecastProductId, manifest: ForecastManifest, nowMs: number): number[] {
  const timesMs = manifest.steps.map((step) => step.time);
  if (productId === 'radar') {
    return timesMs;
  }
  const currentIndex = timesMs.findLastIndex((timeMs) => timeMs <= nowMs);
  return timesMs.slice(Math.max(0, currentIndex));
}

/** `timesMs` must be ascending. A tie selects the later time. Returns -1 for an empty list. */
export function findNearestFrameIndex(timesMs: readonly number[], targetMs: number): number {
  const distancesMs = timesMs.map((timeMs) => Math.abs(timeMs - targetMs));
  return distancesMs.lastIndexOf(Math.min(...distancesMs));
}
