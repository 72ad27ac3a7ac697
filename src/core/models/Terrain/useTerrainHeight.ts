import { createBoundsAround, readTerrainHeightM, type Position } from '@favonio/domain';

import { mergeResourceStates, type Resource } from '@/core/cache/Resource';
import { useCachedQueries, useCachedQuery } from '@/core/cache/useCachedQuery';

import { createTerrainTileQuery, listTerrainDownloads, terrainManifestQuery } from './terrainQueries';

/** Whole metres above sea level. The data is null without a position and outside the height model. */
export function useTerrainHeight(position: Position | null): Resource<number | null> {
  const manifest = useCachedQuery(terrainManifestQuery);
  const downloads = manifest.data && position && listTerrainDownloads(manifest.data, createBoundsAround(position, 0));
  const tiles = useCachedQueries((downloads ?? []).map(createTerrainTileQuery));
  const state = mergeResourceStates([manifest, ...tiles]);

  if (position === null || downloads?.length === 0) {
    return { ...state, data: null };
  }
  const tileBytes = tiles[0]?.data;
  return { ...state, data: tileBytes && readTerrainHeightM(tileBytes, position) };
}
