import {
  airspaceSchema,
  HOUR_MS,
  zoneManifestSchema,
  type Airspace,
  type ZoneDatasetId,
  type ZoneManifest,
} from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import { createApiQuery } from '@/core/cache/createApiQuery';
import type { ApiClient } from '@/core/services/createApiClient';

/** Manifest and zones are one cache entry, so an interrupted sync cannot put a new date on old zones. */
export interface ZoneDataset extends ZoneManifest {
  zones: Airspace[];
}

async function fetchZones(api: ApiClient, path: string): Promise<Airspace[]> {
  const json = new TextDecoder().decode(await api.fetchBytes(path));
  return airspaceSchema.array().parse(JSON.parse(json));
}

function createZoneQuery(datasetId: ZoneDatasetId): CachedQuery<ZoneDataset> {
  const manifestQuery = createApiQuery({
    path: `/${datasetId}`,
    schema: zoneManifestSchema,
    retention: 'permanent',
    refreshIntervalMs: 3 * HOUR_MS,
  });
  return {
    ...manifestQuery,
    async loadValue(services, previous) {
      const { value: manifest, syncToken } = await manifestQuery.loadValue(services, previous);
      const zones =
        manifest.version === previous?.value.version
          ? previous.value.zones
          : await fetchZones(services.api, `/${datasetId}/${manifest.version}`);
      return { value: { ...manifest, zones }, syncToken };
    },
  };
}

export const airspacesQuery = createZoneQuery('airspaces');
export const wildlifeZonesQuery = createZoneQuery('wildlife-zones');
