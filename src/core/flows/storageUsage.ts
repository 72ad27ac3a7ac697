import type { CachedQuery } from '../cache/CachedQuery';
import { cancelBriefingDownload, deleteBriefing } from '../models/Briefing/Briefing';
import type { AppServices } from '../services/AppServices';

/** Sizes in bytes, without the briefing, which records its own. MapLibre does not report its tile cache. */
export const storageUsageQuery: CachedQuery<{ weatherBytes: number; referenceBytes: number }> = {
  key: ['storageUsage'],
  retention: 'memory',
  refreshIntervalMs: 0,
  async loadValue({ cache, downloads }) {
    const weatherBytes = cache.getStoredBytes('weather') + (await downloads.getStoredBytes());
    return {
      value: { weatherBytes, referenceBytes: cache.getStoredBytes('permanent') + cache.getStoredBytes('member') },
    };
  },
};

/** Removes everything that can be downloaded again, except sites, airspace and the member's data. */
export async function clearStorage(services: AppServices): Promise<void> {
  cancelBriefingDownload();
  await deleteBriefing(services);
  await services.cache.removeEntries('weather');
  await services.downloads.deleteUnpinnedFiles();
  await services.offlineMaps.clearTileCache();
  // Entries in memory hold the addresses of the deleted files.
  await services.cache.removeEntries('memory');
}
