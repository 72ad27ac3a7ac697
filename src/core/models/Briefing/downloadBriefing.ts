import type { KeyedEntry } from '@/core/cache/createEntryStorage';
import type { AppServices } from '@/core/services/AppServices';

import { noticesQuery } from '../Notice/Notice';
import { sitesQuery } from '../Site/Site';
import { getBriefingSites, getMapAreas } from './briefingAreas';
import { DATA_PARTS } from './briefingParts';
import { downloadBriefingPart, refreshEntry } from './downloadBriefingPart';
import type { BriefingPartName, BriefingSelection, SavedBriefing } from './SavedBriefing';

/** The map takes most of the time. */
const DATA_PROGRESS_SHARE = 0.3;

export interface BriefingProgress {
  partName: BriefingPartName;
  fraction: number;
}

interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: BriefingProgress) => void;
}

/** Loads everything that the selection needs, the small and urgent parts first. Rejects once `signal` aborts. */
export async function downloadBriefing(
  services: AppServices,
  selection: BriefingSelection,
  { signal, onProgress }: DownloadOptions,
): Promise<SavedBriefing> {
  function throwIfAborted(): void {
    if (signal.aborted) {
      throw new Error('The briefing download was aborted');
    }
  }

  const sites = getBriefingSites(selection.siteIds, (await refreshEntry(services, sitesQuery))?.value ?? []);
  const parts: SavedBriefing['parts'] = [];
  const entries: KeyedEntry[] = [];
  let sizeBytes = 0;

  for (const [partIndex, part] of DATA_PARTS.entries()) {
    throwIfAborted();
    onProgress({ partName: part.name, fraction: (DATA_PROGRESS_SHARE * partIndex) / DATA_PARTS.length });
    const downloaded = await downloadBriefingPart(part, { services, sites, stationIds: selection.stationIds });
    parts.push({ name: part.name, syncedAtMs: downloaded.syncedAtMs });
    entries.push(...downloaded.entries.filter(({ entry }) => entry.retention === 'weather'));
    sizeBytes += downloaded.fileBytes;
  }

  const areas = getMapAreas(sites);
  for (const [areaIndex, area] of areas.entries()) {
    throwIfAborted();
    sizeBytes += await services.offlineMaps.saveArea(area, {
      signal,
      onProgress(areaFraction) {
        const mapFraction = (areaIndex + areaFraction) / areas.length;
        onProgress({ partName: 'map', fraction: DATA_PROGRESS_SHARE + (1 - DATA_PROGRESS_SHARE) * mapFraction });
      },
    });
  }
  throwIfAborted();

  const savedAtMs = services.clock.getNowMs();
  const allNotices = services.cache.getEntry(noticesQuery)?.value ?? [];
  return {
    formatVersion: 1,
    savedAtMs,
    sizeBytes: sizeBytes + JSON.stringify(entries).length,
    selection,
    parts: [...parts, { name: 'map', syncedAtMs: savedAtMs }],
    sites,
    notices: allNotices.filter((notice) => sites.some((site) => site.id === notice.siteId)),
    entries,
  };
}
