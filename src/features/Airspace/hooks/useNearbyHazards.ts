import { createBoundsAround, findObstaclesNear, HAZARD_RADIUS_M, type Position } from '@favonio/domain';

import type { ResourceState } from '@/core/cache/Resource';
import { useNearbyWildlifeZones } from '@/core/models/Airspace/Airspace';
import { useNearbyFederalAreas } from '@/core/models/FederalArea/FederalArea';
import { useObstacleCells } from '@/core/models/Obstacle/Obstacle';
import { useToday } from '@/hooks/useToday';

export interface UncheckedSource {
  id: 'obstacles' | 'wildlifeZones' | 'federalAreas';
  state: ResourceState;
}

export type NearbyHazards = ReturnType<typeof useNearbyHazards>;

/** What each source lists within HAZARD_RADIUS_M. An empty list means nothing for a source in `uncheckedSources`. */
export function useNearbyHazards(position: Position) {
  const obstacleCells = useObstacleCells(createBoundsAround(position, HAZARD_RADIUS_M));
  const wildlife = useNearbyWildlifeZones(position, useToday());
  const federal = useNearbyFederalAreas(position);
  const obstacleIndexes = obstacleCells.cells.map((cell) => cell.index);

  const sources: (UncheckedSource & { isChecked: boolean })[] = [
    { id: 'obstacles', state: obstacleCells.state, isChecked: obstacleCells.isComplete },
    { id: 'wildlifeZones', state: wildlife, isChecked: wildlife.data !== undefined },
    { id: 'federalAreas', state: federal, isChecked: federal.data !== undefined },
  ];

  return {
    obstacles: findObstaclesNear(obstacleIndexes, position),
    wildlifeZones: wildlife.data?.zones ?? [],
    federalAreas: federal.data?.areas ?? [],
    uncheckedSources: sources.filter((source) => !source.isChecked),
    obstacleManifest: obstacleCells.manifest,
    wildlifeManifest: wildlife.data?.manifest,
    credits: [obstacleCells.manifest, wildlife.data?.manifest, federal.data].flatMap((source) => source?.credit ?? []),
  };
}
