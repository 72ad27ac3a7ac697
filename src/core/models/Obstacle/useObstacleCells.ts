import type { Bounds, ObstacleManifest } from '@favonio/domain';
import { useShallow } from 'zustand/react/shallow';

import { mergeResourceStates, type Resource, type ResourceState } from '@/core/cache/Resource';
import { useCachedQueries, useCachedQuery } from '@/core/cache/useCachedQuery';

import {
  createObstacleCellQuery,
  listObstacleDownloads,
  obstacleManifestQuery,
  type ObstacleCell,
} from './obstacleQueries';

interface ObstacleCellsResult {
  /** The cells that are loaded. The array keeps its identity until a cell is added or removed. */
  cells: ObstacleCell[];
  /** False while any cell is missing, so that an empty result does not mean "no obstacles". */
  isComplete: boolean;
  manifest: ObstacleManifest | undefined;
  state: ResourceState;
}

function listLoadedCells(resources: Resource<ObstacleCell>[]): ObstacleCell[] {
  return resources.flatMap((resource) => resource.data ?? []);
}

/** Reads the cells that intersect `bounds` from storage, or downloads them. */
export function useObstacleCells(bounds: Bounds | null): ObstacleCellsResult {
  const manifest = useCachedQuery(obstacleManifestQuery, { isEnabled: bounds !== null });
  const downloads = manifest.data && bounds ? listObstacleDownloads(manifest.data, bounds) : [];
  const resources = useCachedQueries(downloads.map(createObstacleCellQuery));
  const selectLoadedCells = useShallow(listLoadedCells);
  const cells = selectLoadedCells(resources);
  return {
    cells,
    isComplete: manifest.data !== undefined && cells.length === downloads.length,
    manifest: manifest.data,
    state: mergeResourceStates(bounds ? [manifest, ...resources] : []),
  };
}
