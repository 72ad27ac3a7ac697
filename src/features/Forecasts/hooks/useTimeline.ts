import { findNearestFrameIndex, listFrameTimes, type ForecastManifest, type ForecastProductId } from '@favonio/domain';
import { useState } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useNowMs } from '@/hooks/useNowMs';

import { useThrottledValue } from './useThrottledValue';

/** A quick drag across the slider requests only some of the frames that it passes. */
const REQUEST_INTERVAL_MS = 60;
const PREFETCH_INDEX_OFFSETS = [1, 2, -1];

export type Timeline = ReturnType<typeof useTimeline>;

/**
 * The chosen time is kept as it was chosen, and each product shows its nearest step. The radar has its own, because it
 * shares no time with the forecasts. Null follows the clock.
 */
export function useTimeline(productId: ForecastProductId, manifest: ForecastManifest | undefined) {
  const nowMs = useNowMs();
  const [chosenTimes, setChosenTimes] = useState<Record<'forecast' | 'radar', number | null>>({
    forecast: null,
    radar: null,
  });
  const isVisible = useIsScreenVisible();
  // A pilot who returns to the radar would take an earlier scan for the current one.
  if (!isVisible && chosenTimes.radar !== null) {
    setChosenTimes({ ...chosenTimes, radar: null });
  }

  const requestedTimes = useThrottledValue(chosenTimes, REQUEST_INTERVAL_MS);
  const timeKind = productId === 'radar' ? 'radar' : 'forecast';
  const times = manifest ? listFrameTimes(productId, manifest, nowMs) : [];
  const selectedIndex = findNearestFrameIndex(times, chosenTimes[timeKind] ?? nowMs);
  const requestedIndex = findNearestFrameIndex(times, requestedTimes[timeKind] ?? nowMs);

  function selectIndex(index: number): void {
    const isLatestScan = timeKind === 'radar' && index === times.length - 1;
    setChosenTimes({ ...chosenTimes, [timeKind]: isLatestScan ? null : times[index] });
  }

  return {
    times,
    selectedIndex,
    selectedTime: times[selectedIndex],
    requestedTime: times[requestedIndex],
    prefetchTimes: PREFETCH_INDEX_OFFSETS.flatMap((offset) => times[requestedIndex + offset] ?? []),
    selectIndex,
  };
}
