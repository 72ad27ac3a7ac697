import { z } from 'zod';

import { coordinateSchema, createBoundsAround } from '../airspace';
import { createSpatialIndex, type SpatialIndex } from '../airspace/createSpatialIndex';
import type { Position } from '../geometry';
import { calculatePathProximity, HAZARD_RADIUS_M, selectNearbyHazards, type Proximity } from './proximity';

/** One span of a cable or power line, or one point obstacle. */
export const obstacleSchema = z.object({
  /** The registration number, which all spans and supports of one structure share. */
  structureId: z.string().min(1),
  type: z.enum([
    'cable',
    'cableway',
    'powerLine',
    'mast',
    'building',
    'crane',
    'chimney',
    'bridge',
    'windTurbine',
    'other',
  ]),
  /** One coordinate for a point obstacle. */
  path: z.array(coordinateSchema).min(1),
  heightAboveGroundM: z.number().nullable(),
  topAltitudeM: z.number().nullable(),
});
export type Obstacle = z.infer<typeof obstacleSchema>;
export type ObstacleType = Obstacle['type'];

export type ObstacleIndex = SpatialIndex<Obstacle>;
export type NearbyObstacle = Obstacle & Proximity & { id: string };

export function createObstacleIndex(obstacles: Obstacle[]): ObstacleIndex {
  return createSpatialIndex(obstacles, (obstacle) => obstacle.path);
}

function selectHigher(firstM: number | null, secondM: number | null): number | null {
  return firstM === null || secondM === null ? (firstM ?? secondM) : Math.max(firstM, secondM);
}

/** One entry per structure and type, nearest first, with the greatest heights of its parts within HAZARD_RADIUS_M. */
export function findObstaclesNear(indexes: ObstacleIndex[], position: Position): NearbyObstacle[] {
  const bounds = createBoundsAround(position, HAZARD_RADIUS_M);
  const parts = indexes
    .flatMap((index) => index.findCandidates(bounds))
    .map((obstacle) => ({ ...obstacle, ...calculatePathProximity(position, obstacle.path) }));

  const structuresById = new Map<string, NearbyObstacle>();
  for (const part of selectNearbyHazards(parts)) {
    const id = `${part.structureId}/${part.type}`;
    const structure = structuresById.get(id) ?? part;
    structuresById.set(id, {
      ...structure,
      id,
      heightAboveGroundM: selectHigher(structure.heightAboveGroundM, part.heightAboveGroundM),
      topAltitudeM: selectHigher(structure.topAltitudeM, part.topAltitudeM),
    });
  }
  return [...structuresById.values()];
}
