import { z } from 'zod';

import { creditSchema, epochMsSchema, idSchema } from '../common';
import { DAY_MS } from '../time';

/** Airspace and obstacles are ingested daily. Older data has missed at least two updates. */
const MAX_CURRENT_GEODATA_AGE_MS = 3 * DAY_MS;

/** Each id is also the API path of the dataset's manifest. The zones are at `/{id}/{version}`. */
export const ZONE_DATASET_IDS = ['airspaces', 'wildlife-zones'] as const;
export type ZoneDatasetId = (typeof ZONE_DATASET_IDS)[number];

export const zoneManifestSchema = z.object({
  /** The hash of the zones' JSON. */
  version: idSchema,
  /** When the backend last received these zones. The feed carries no date of its own. */
  retrievedAtMs: epochMsSchema,
  zoneCount: z.int().nonnegative(),
  /** The number of features in the feed that could not be parsed. */
  skippedCount: z.int().nonnegative(),
  credit: creditSchema,
});
export type ZoneManifest = z.infer<typeof zoneManifestSchema>;

export function isGeodataOutdated(retrievedAtMs: number, nowMs: number): boolean {
  return nowMs - retrievedAtMs >= MAX_CURRENT_GEODATA_AGE_MS;
}
