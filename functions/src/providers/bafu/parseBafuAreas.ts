import { ringsSchema, type FederalArea, type Rings } from '@favonio/domain';
import { z } from 'zod';

import { ProviderError } from '../ProviderError';

export const BAFU_LAYER_IDS = {
  restZone: 'ch.bafu.wrz-wildruhezonen_portal',
  huntingBan: 'ch.bafu.bundesinventare-jagdbanngebiete',
} as const;

const textSchema = z.string().trim().catch('');

const polygonsSchema = z.union([
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }).transform(({ coordinates }) => [coordinates]),
  z
    .object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) })
    .transform(({ coordinates }) => coordinates),
  // The rest-zone layer also holds the permitted paths.
  z.object({ type: z.enum(['LineString', 'MultiLineString']) }).transform((): Rings[] => []),
]);

const featureSchema = z.object({
  layerBodId: z.enum(BAFU_LAYER_IDS),
  featureId: z.union([z.string(), z.number()]),
  geometry: polygonsSchema,
  properties: z.record(z.string(), textSchema),
});

const responseSchema = z.object({ results: z.array(featureSchema) });

function createArea({ layerBodId, featureId, geometry, properties }: z.infer<typeof featureSchema>): FederalArea {
  const type = layerBodId === BAFU_LAYER_IDS.restZone ? 'restZone' : 'huntingBan';
  const getRule = (language: string) =>
    [properties[`best_${language}`], properties[`schutzs_${language}`]].filter(Boolean).join(' · ');
  return {
    id: `${type}-${featureId}`,
    type,
    name: properties.wrz_name ?? properties.gebietsname ?? '',
    rules: { de: getRule('de'), fr: getRule('fr'), it: getRule('it') },
    season: properties.schutzzeit ?? '',
    polygons: geometry,
  };
}

/** One invalid result fails the whole query, because a shortened list would read as "no protected area here". */
export function parseBafuAreas(body: unknown): FederalArea[] {
  const response = responseSchema.safeParse(body);
  if (!response.success) {
    throw new ProviderError('The identify response is invalid', { cause: response.error });
  }
  return response.data.results.map(createArea).filter((area) => area.polygons.length > 0);
}
