import { decodeStations, findNearestStations, rankRepresentativeStations, type Site } from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import type { Download } from '@/core/cache/createDownloadCache';
import type { AppServices } from '@/core/services/AppServices';

import { airspacesQuery, wildlifeZonesQuery } from '../Airspace/Airspace';
import { siteForecastsQuery } from '../Assessment/Assessment';
import { clubsQuery } from '../Club/Club';
import { foehnQuery } from '../Foehn/Foehn';
import { noticesQuery } from '../Notice/Notice';
import { listObstacleDownloads, obstacleManifestQuery } from '../Obstacle/Obstacle';
import { createOutlookQuery, createProfileQuery } from '../PointForecast/PointForecast';
import { createStationHistoryQuery, stationsQuery } from '../Station/Station';
import { stationPairsQuery } from '../StationPair/StationPair';
import { listTerrainDownloads, terrainManifestQuery } from '../Terrain/Terrain';
import { getGeodataAreas } from './briefingAreas';
import type { BriefingPartName } from './SavedBriefing';

export interface BriefingScope {
  services: AppServices;
  sites: Site[];
  stationIds: string[];
}

/** `queries` load first. The two functions may read their results from the cache. */
export interface BriefingPart {
  name: BriefingPartName;
  queries: CachedQuery<unknown>[];
  listScopedQueries?: (scope: BriefingScope) => CachedQuery<unknown>[];
  listDownloads?: (scope: BriefingScope) => Download[];
}

function listStationHistoryQueries({ services: { cache, clock }, sites, stationIds }: BriefingScope) {
  const network = cache.getEntry(stationsQuery)?.value;
  const stations = network ? decodeStations(network) : [];
  const nearbyStationIds = sites.flatMap((site) => [
    ...findNearestStations(stations, site, clock.getNowMs()).map(({ station }) => station.id),
    ...rankRepresentativeStations(site, stations)
      .slice(0, 1)
      .map(({ id }) => id),
  ]);
  const pairs = cache.getEntry(stationPairsQuery)?.value ?? [];
  const pairedStationIds = pairs.flatMap((pair) => [pair.northStationId, pair.southStationId]);
  const includedIds = new Set([...stationIds, ...nearbyStationIds, ...pairedStationIds]);
  return stations.filter(({ id }) => includedIds.has(id)).map(({ id }) => createStationHistoryQuery(id));
}

function listObstacleFiles({ services, sites }: BriefingScope): Download[] {
  const manifest = services.cache.getEntry(obstacleManifestQuery)?.value;
  return manifest ? getGeodataAreas(sites).flatMap((area) => listObstacleDownloads(manifest, area)) : [];
}

function listTerrainFiles({ services, sites }: BriefingScope): Download[] {
  const manifest = services.cache.getEntry(terrainManifestQuery)?.value;
  return manifest ? getGeodataAreas(sites).flatMap((area) => listTerrainDownloads(manifest, area)) : [];
}

/** Every part except the map, which MapLibre stores itself. */
export const DATA_PARTS: BriefingPart[] = [
  { name: 'forecasts', queries: [siteForecastsQuery], listScopedQueries: ({ sites }) => sites.map(createOutlookQuery) },
  {
    name: 'windgram',
    queries: [],
    listScopedQueries: ({ sites }) => sites.filter((site) => site.type === 'takeoff').map(createProfileQuery),
  },
  { name: 'foehn', queries: [foehnQuery] },
  { name: 'stations', queries: [stationsQuery, stationPairsQuery], listScopedQueries: listStationHistoryQueries },
  { name: 'notices', queries: [noticesQuery, clubsQuery] },
  { name: 'airspace', queries: [airspacesQuery, wildlifeZonesQuery] },
  { name: 'obstacles', queries: [obstacleManifestQuery], listDownloads: listObstacleFiles },
  { name: 'terrain', queries: [terrainManifestQuery], listDownloads: listTerrainFiles },
];

export function listBriefingDownloads(services: AppServices, sites: Site[]): Download[] {
  return DATA_PARTS.flatMap((part) => part.listDownloads?.({ services, sites, stationIds: [] }) ?? []);
}
