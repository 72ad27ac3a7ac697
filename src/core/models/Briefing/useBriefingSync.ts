import { useEffect } from 'react';

import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useServices } from '@/core/services/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { obstacleManifestQuery } from '../Obstacle/Obstacle';
import { terrainManifestQuery } from '../Terrain/Terrain';
import { resumeBriefingDownload } from './briefingDownloadStore';
import { listBriefingDownloads } from './briefingParts';
import { useSavedBriefing } from './savedBriefingStore';

/** Resumes an unfinished download, and stores the saved area's cells again when a new manifest replaces them. */
export function useBriefingSync(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const canDownload = useIsScreenVisible() && isOnline;
  const sites = useSavedBriefing()?.sites;
  const obstacleManifest = useCachedQuery(obstacleManifestQuery).data;
  const terrainManifest = useCachedQuery(terrainManifestQuery).data;

  useEffect(() => {
    if (canDownload) {
      void resumeBriefingDownload(services);
    }
  }, [services, canDownload]);

  useEffect(() => {
    if (canDownload && sites) {
      // A cell that fails here is reported as not stored by the long press.
      void Promise.allSettled(listBriefingDownloads(services, sites).map(services.downloads.pinFile));
    }
  }, [services, canDownload, sites, obstacleManifest, terrainManifest]);
}
