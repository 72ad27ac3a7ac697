import { getSelectedProductId, listSelectedLayerIds, type ForecastProductId } from '@favonio/domain';
import { useState } from 'react';

import type { ResourceState } from '@/core/cache/Resource';
import {
  useForecastFrame,
  useForecastRuns,
  useForecastSelection,
  type Frame,
} from '@/core/models/ForecastMap/ForecastMap';

import { usePlayback } from './usePlayback';
import { useTimeline } from './useTimeline';

export type ForecastView = ReturnType<typeof useForecastView>;

/** Keeps the product's last frame on the map while the next one loads, so that the map does not flash. */
function useDisplayedFrame(productId: ForecastProductId, frame: Frame | undefined, isLoading: boolean) {
  const [retained, setRetained] = useState({ productId, frame });
  const displayedFrame = isLoading && retained.productId === productId ? retained.frame : frame;
  if (displayedFrame !== retained.frame) {
    setRetained({ productId, frame: displayedFrame });
  }
  return displayedFrame;
}

export function useForecastView() {
  const selection = useForecastSelection();
  const productId = getSelectedProductId(selection);
  const layerIds = listSelectedLayerIds(selection);
  const runs = useForecastRuns(productId);
  const timeline = useTimeline(productId, runs.data?.current);
  const { requestedTime: time, prefetchTimes } = timeline;
  const result = useForecastFrame(runs.data && time ? { runs: runs.data, layerIds, time, prefetchTimes } : undefined);

  // A stored manifest can name a run that the backend has deleted. Its replacement is then already on its way.
  const isAwaitingManifest = runs.status === 'loading' || (result.failure?.status === 'error' && runs.isRefreshing);
  const isLoading = result.frame === undefined && (result.isLoading || isAwaitingManifest);
  const frame = useDisplayedFrame(productId, result.frame, isLoading);
  const playback = usePlayback({ timeline, displayedTime: frame?.time, hasFailed: !frame && !isLoading });

  const failure = isLoading ? undefined : result.failure;
  const noticeState: ResourceState = failure
    ? { ...failure, refetch: () => Promise.all([runs.refetch(), failure.refetch()]) }
    : runs;

  return {
    selection,
    productId,
    frame,
    isLoading,
    noticeState,
    timeline,
    playback,
    // The labels describe the frame on the map. Only without one do they describe the selection.
    run: frame?.run ?? runs.data?.current,
    labelTime: frame?.time ?? timeline.selectedTime,
    legendLayerIds: frame?.layers.length ? frame.layers.map((layer) => layer.layerId) : layerIds,
  };
}
