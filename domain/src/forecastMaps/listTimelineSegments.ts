import { getZurichDateTime } from '../time';

interface TimelineSegment {
  startMs: number;
  /** The segment's share of the whole timeline. */
  fraction: number;
}

/** Splits a time span at each midnight or each full hour in Zurich. */
export function listTimelineSegments(firstMs: number, lastMs: number, unit: 'day' | 'hour'): TimelineSegment[] {
  const segments: TimelineSegment[] = [];
  let startMs = firstMs;
  while (startMs < lastMs) {
    const unitEndMs = getZurichDateTime(startMs).endOf(unit).toMillis() + 1;
    const endMs = Math.min(unitEndMs, lastMs);
    segments.push({ startMs, fraction: (endMs - startMs) / (lastMs - firstMs) });
    startMs = endMs;
  }
  return segments;
}
