import { getOfflineStyleUrl, MINUTE_MS, type Bounds } from '@favonio/domain';
import { OfflineManager, type OfflinePack } from '@maplibre/maplibre-react-native';

import { OFFLINE_MAP_ZOOM, type AreaDownloadOptions, type OfflineMapService } from '../OfflineMapService';
import { ConnectionError } from '../requestErrors';

const POLL_INTERVAL_MS = 500;
/** MapLibre retries a failed tile forever, so only a lack of progress reveals a lost connection. */
const STALL_TIMEOUT_MS = MINUTE_MS;

function getAreaId({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].map((angleDeg) => angleDeg.toFixed(4)).join();
}

function waitForNextPoll(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

/** Polls, because progress events are throttled and a pack that is already complete sends none. */
async function waitForPack(pack: OfflinePack, { signal, onProgress }: AreaDownloadOptions): Promise<number> {
  // An abort pauses the pack at once. A later pause could stop the next download of the same pack.
  const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
  let lastResourceCount = -1;
  let stalledMs = 0;
  while (!signal.aborted && stalledMs < STALL_TIMEOUT_MS) {
    const status = await pack.status();
    if (status.state === 'complete') {
      return status.completedResourceSize;
    }
    onProgress((status.percentage || 0) / 100);
    stalledMs = status.completedResourceCount === lastResourceCount ? stalledMs + POLL_INTERVAL_MS : 0;
    lastResourceCount = status.completedResourceCount;
    await Promise.race([waitForNextPoll(), abortEvent]);
  }
  await pack.pause();
  throw new ConnectionError(`Offline pack ${pack.id} was aborted or made no progress for ${stalledMs} ms`);
}

export function createDeviceOfflineMapService(functionsUrl: string): OfflineMapService {
  async function startPack(area: Bounds): Promise<OfflinePack> {
    const areaId = getAreaId(area);
    const existingPack = (await OfflineManager.getPacks()).find((pack) => pack.metadata.areaId === areaId);
    if (existingPack) {
      await existingPack.resume();
      return existingPack;
    }
    return OfflineManager.createPack(
      {
        mapStyle: getOfflineStyleUrl(functionsUrl),
        bounds: [area.west, area.south, area.east, area.north],
        minZoom: OFFLINE_MAP_ZOOM.min,
        maxZoom: OFFLINE_MAP_ZOOM.max,
        metadata: { areaId },
      },
      () => {},
      (_pack, error) => console.warn(`Offline pack ${error.id} reported an error`, error.message),
    );
  }

  return {
    saveArea: async (area, options) => waitForPack(await startPack(area), options),

    async deleteAreasExcept(retainedAreas) {
      const retainedIds: unknown[] = retainedAreas.map(getAreaId);
      const packs = await OfflineManager.getPacks();
      for (const pack of packs.filter(({ metadata }) => !retainedIds.includes(metadata.areaId))) {
        await OfflineManager.deletePack(pack.id);
      }
    },

    clearTileCache: () => OfflineManager.clearAmbientCache(),
  };
}
