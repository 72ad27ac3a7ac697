import { create } from 'zustand';

import type { AppServices } from '@/core/services/AppServices';
import { parseStoredJson } from '@/utils/parseStoredJson';

import { getMapAreas } from './briefingAreas';
import { listBriefingDownloads } from './briefingParts';
import { savedBriefingSchema, type SavedBriefing } from './SavedBriefing';

const BRIEFING_FILE = 'briefing/snapshot.json';

const useBriefingStore = create<{ briefing: SavedBriefing | null }>(() => ({ briefing: null }));

export function useSavedBriefing(): SavedBriefing | null {
  return useBriefingStore((state) => state.briefing);
}

export function getSavedBriefing(): SavedBriefing | null {
  return useBriefingStore.getState().briefing;
}

function activateBriefing({ cache }: Pick<AppServices, 'cache'>, briefing: SavedBriefing | null): void {
  cache.pinEntries(briefing?.entries ?? []);
  useBriefingStore.setState({ briefing });
}

async function releaseUnusedStorage(services: AppServices, briefing: SavedBriefing | null): Promise<void> {
  const sites = briefing?.sites ?? [];
  await services.downloads.unpinFilesExcept(listBriefingDownloads(services, sites));
  await services.offlineMaps.deleteAreasExcept(getMapAreas(sites));
}

export async function restoreBriefing(services: Pick<AppServices, 'cache' | 'fileStorage'>): Promise<void> {
  activateBriefing(services, parseStoredJson(await services.fileStorage.readText(BRIEFING_FILE), savedBriefingSchema));
}

/** The previous briefing stays whole until the new snapshot is written. */
export async function replaceBriefing(services: AppServices, briefing: SavedBriefing): Promise<void> {
  await services.fileStorage.writeFile(BRIEFING_FILE, JSON.stringify(briefing));
  activateBriefing(services, briefing);
  await releaseUnusedStorage(services, briefing);
}

export async function deleteBriefing(services: AppServices): Promise<void> {
  await services.fileStorage.deleteFile(BRIEFING_FILE);
  activateBriefing(services, null);
  await releaseUnusedStorage(services, null);
}
