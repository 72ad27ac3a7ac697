import { useCachedQuery } from '../cache/useCachedQuery';
import { airspacesQuery, wildlifeZonesQuery } from '../models/Airspace/Airspace';
import { obstacleManifestQuery } from '../models/Obstacle/Obstacle';
import { terrainManifestQuery } from '../models/Terrain/Terrain';

/** Keeps what the long press needs stored for offline use, whichever map layers are enabled. */
export function useGeodataSync(): void {
  useCachedQuery(airspacesQuery);
  useCachedQuery(wildlifeZonesQuery);
  useCachedQuery(obstacleManifestQuery);
  useCachedQuery(terrainManifestQuery);
}
