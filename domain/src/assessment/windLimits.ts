import { z } from 'zod';

import type { IsoDate } from '../common';
import type { Licence } from '../members';

/** A value above `marginal` is marginal, and above `unsuitable` it does not suit. Föhn limits apply from the value. */
const limitSchema = z
  .object({ marginal: z.number().positive(), unsuitable: z.number() })
  .refine((limit) => limit.unsuitable >= limit.marginal);
export type Limit = z.infer<typeof limitSchema>;

export const LIMIT_NAMES = ['meanKmh', 'gustKmh', 'gustSpreadKmh', 'angleDeg', 'upperWindKmh', 'foehnHpa'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

export const windLimitsSchema = z.record(z.enum(LIMIT_NAMES), limitSchema);
export type WindLimits = z.infer<typeof windLimitsSchema>;

export const LIMIT_PRESET_NAMES = ['student', 'paraglider', 'hangGlider'] as const;
export type LimitPresetName = (typeof LIMIT_PRESET_NAMES)[number];

export const LIMIT_PRESETS: Record<LimitPresetName, WindLimits> = {
  student: {
    meanKmh: { marginal: 15, unsuitable: 20 },
    gustKmh: { marginal: 20, unsuitable: 25 },
    gustSpreadKmh: { marginal: 8, unsuitable: 10 },
    angleDeg: { marginal: 25, unsuitable: 45 },
    upperWindKmh: { marginal: 15, unsuitable: 25 },
    foehnHpa: { marginal: 2, unsuitable: 3 },
  },
  paraglider: {
    meanKmh: { marginal: 20, unsuitable: 25 },
    gustKmh: { marginal: 25, unsuitable: 30 },
    gustSpreadKmh: { marginal: 10, unsuitable: 15 },
    angleDeg: { marginal: 30, unsuitable: 60 },
    upperWindKmh: { marginal: 20, unsuitable: 30 },
    foehnHpa: { marginal: 2, unsuitable: 4 },
  },
  hangGlider: {
    meanKmh: { marginal: 25, unsuitable: 35 },
    gustKmh: { marginal: 32, unsuitable: 40 },
    gustSpreadKmh: { marginal: 10, unsuitable: 16 },
    angleDeg: { marginal: 25, unsuitable: 45 },
    upperWindKmh: { marginal: 30, unsuitable: 40 },
    foehnHpa: { marginal: 2, unsuitable: 4 },
  },
};

/** The values that a pilot can choose. */
export const LIMIT_RANGES: Record<LimitName, { min: number; max: number; step: number }> = {
  meanKmh: { min: 5, max: 50, step: 1 },
  gustKmh: { min: 5, max: 60, step: 1 },
  gustSpreadKmh: { min: 2, max: 30, step: 1 },
  angleDeg: { min: 10, max: 90, step: 5 },
  upperWindKmh: { min: 5, max: 60, step: 1 },
  foehnHpa: { min: 0.5, max: 8, step: 0.5 },
};

/** Sets one threshold, and moves the other one along if they would cross. */
export function adjustLimit(limit: Limit, threshold: keyof Limit, value: number): Limit {
  if (threshold === 'marginal') {
    return { marginal: value, unsuitable: Math.max(value, limit.unsuitable) };
  }
  return { marginal: Math.min(value, limit.marginal), unsuitable: value };
}

/** The paraglider preset, unless the member is still a student in some category. */
export function getDefaultLimitPreset(licences: Licence[], today: IsoDate): LimitPresetName {
  const qualifiedCategories = licences
    .filter(({ level, validUntil }) => level !== 'student' && (validUntil === null || validUntil >= today))
    .map(({ category }) => category);
  const isStudent = licences.some(
    ({ level, category }) => level === 'student' && !qualifiedCategories.includes(category),
  );
  return isStudent ? 'student' : 'paraglider';
}
