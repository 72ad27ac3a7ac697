import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import type { Timeline } from './useTimeline';

const FRAME_DURATION_MS = 350;
/** For the last frame before the loop restarts, and for every frame when the system reduces motion. */
const LONG_FRAME_DURATION_MS = 1500;

interface PlaybackOptions {
  timeline: Timeline;
  displayedTime: number | undefined;
  hasFailed: boolean;
}

export type Playback = ReturnType<typeof usePlayback>;

/** Advances only after the selected frame is on the map, so a slow connection skips no frame. */
export function usePlayback({ timeline, displayedTime, hasFailed }: PlaybackOptions) {
  const [isPlaying, setIsPlaying] = useState(false);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  if (isPlaying && (!isVisible || hasFailed)) {
    setIsPlaying(false);
  }

  const { times, selectedIndex, selectedTime, selectIndex } = timeline;
  const nextIndex = (selectedIndex + 1) % times.length;
  const selectNextIndex = useEffectEvent(() => selectIndex(nextIndex));
  const durationMs = isMotionReduced || nextIndex === 0 ? LONG_FRAME_DURATION_MS : FRAME_DURATION_MS;

  useEffect(() => {
    if (!isPlaying || displayedTime !== selectedTime) {
      return undefined;
    }
    const timer = setTimeout(() => selectNextIndex(), durationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, displayedTime, selectedTime, durationMs]);

  return { isPlaying, setIsPlaying };
}
