import { SECOND_MS } from '@favonio/domain';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { OfflineLabel } from '@/components/states/OfflineLabel';
import { mergeResourceStates } from '@/core/cache/Resource';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';

import type { LayerResource } from '../../hooks/useMapLayers';
import { StatusPill } from './StatusPill';

/** A quicker load would only make the pill flicker. */
const LOADING_NOTICE_DELAY_MS = SECOND_MS;

function getFailureKind({ status, data, isIncomplete }: LayerResource): 'failed' | 'notStored' | 'outdated' | null {
  const hasCopy = data !== undefined && !isIncomplete;
  if (status === 'error') {
    return hasCopy ? 'outdated' : 'failed';
  }
  return status === 'offline' && !hasCopy ? 'notStored' : null;
}

/** Wind ages fastest, so its time is the one that a pilot needs. */
function getOfflineSyncTimeMs(offlineLayers: LayerResource[]): number | undefined {
  const stationLayer = offlineLayers.find((layer) => layer.layerId === 'stations');
  return stationLayer?.syncedAtMs ?? mergeResourceStates(offlineLayers).syncedAtMs;
}

/** Names each layer that is old or missing, so that it is not mistaken for an empty one. */
export function LayerStatus({ layers }: { layers: LayerResource[] }) {
  const { t } = useTranslation('liveMap');
  const { formatPastTime } = useFormatters();
  const today = useToday();
  const isOnline = useIsOnline();
  const offlineLayers = layers.filter((layer) => layer.status === 'offline');
  const loadingLayers = layers.filter((layer) => layer.status === 'loading');
  const isLoading = useHasLasted(loadingLayers.length > 0, LOADING_NOTICE_DELAY_MS);

  function formatLayerNames(namedLayers: LayerResource[]): string {
    return [...new Set(namedLayers.map((layer) => t(`layers.${layer.layerId}.title`)))].join(', ');
  }

  return (
    <>
      {(!isOnline || offlineLayers.length > 0) && <OfflineLabel syncedAtMs={getOfflineSyncTimeMs(offlineLayers)} />}
      {groups(layers, getFailureKind).map(([failureKind, failedLayers]) => {
        if (failureKind === null) {
          return null;
        }
        const state = mergeResourceStates(failedLayers);
        const time = state.syncedAtMs === undefined ? '' : formatPastTime(state.syncedAtMs, today);
        const message = t(`status.${failureKind}`, { layers: formatLayerNames(failedLayers), time });
        return <StatusPill key={failureKind} icon="alert-circle" message={message} failedState={state} />;
      })}
      {isLoading && (
        <StatusPill icon="download" message={t('status.loading', { layers: formatLayerNames(loadingLayers) })} />
      )}
    </>
  );
}
