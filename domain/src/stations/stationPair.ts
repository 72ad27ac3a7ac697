import { z } from 'zod';

import { idSchema } from '../common';

export const PAIR_TYPES = ['foehn', 'bise'] as const;
export type PairType = (typeof PAIR_TYPES)[number];

export const STATION_PAIR_LIMITS = { minLabelLength: 3, maxLabelLength: 80, maxThresholdHpa: 30 } as const;

const thresholdsSchema = z
  .object({ possible: z.number().positive(), likely: z.number().max(STATION_PAIR_LIMITS.maxThresholdHpa) })
  .refine((thresholds) => thresholds.likely > thresholds.possible, {
    path: ['likely'],
    error: 'thresholdsHpa.likely must be greater than thresholdsHpa.possible',
  });
export type PressureThresholds = z.infer<typeof thresholdsSchema>;

export const DEFAULT_THRESHOLDS_HPA: PressureThresholds = { possible: 4, likely: 8 };

export const stationPairInputSchema = z
  .object({
    northStationId: idSchema,
    southStationId: idSchema,
    /** North first, such as "Zürich – Lugano". */
    label: z.string().trim().min(STATION_PAIR_LIMITS.minLabelLength).max(STATION_PAIR_LIMITS.maxLabelLength),
    thresholdsHpa: thresholdsSchema,
    pairType: z.enum(PAIR_TYPES),
    /** The pair with the lowest index is the main pair. */
    sortIndex: z.int().nonnegative(),
  })
  .refine((pair) => pair.northStationId !== pair.southStationId, {
    path: ['southStationId'],
    error: 'southStationId must differ from northStationId',
  });
export type StationPairInput = z.infer<typeof stationPairInputSchema>;

export const stationPairSchema = stationPairInputSchema.safeExtend({ id: idSchema });
export type StationPair = z.infer<typeof stationPairSchema>;
