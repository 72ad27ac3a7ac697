import {
  coordinateSchema,
  createBoundsAround,
  createRoundedCoordinate,
  positionSchema,
  type Coordinate,
  type Rings,
} from '@favonio/domain';
import { z } from 'zod';

const CIRCLE_VERTEX_COUNT = 48;

const circleSchema = positionSchema.extend({ radiusM: z.number().positive() });

function listCircleVertices({ lat, lon, radiusM }: z.infer<typeof circleSchema>): Coordinate[] {
  const { east, north } = createBoundsAround({ lat, lon }, radiusM);
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, vertexIndex) => {
    const angleRad = (2 * Math.PI * vertexIndex) / CIRCLE_VERTEX_COUNT;
    return createRoundedCoordinate(lon + (east - lon) * Math.cos(angleRad), lat + (north - lat) * Math.sin(angleRad));
  });
}

/** A circle or a list of vertices, converted to a closed ring. */
export const sampleOutlineSchema = z
  .union([z.array(coordinateSchema).min(3), circleSchema.transform(listCircleVertices)])
  .transform((vertices): Rings => [[...vertices, ...vertices.slice(0, 1)]]);
