import type { AirspaceLimit, PublishedAltitude } from '@favonio/domain';
import { z } from 'zod';

const altitudeTypeSchema = z.enum(['m AGL', 'ft AGL', 'm QNH', 'ft QNH', 'm STD', 'FL']);

const UNIT_AND_DATUM_BY_TYPE: Record<z.infer<typeof altitudeTypeSchema>, Omit<PublishedAltitude, 'value'>> = {
  'm AGL': { unit: 'm', datum: 'AGL' },
  'ft AGL': { unit: 'ft', datum: 'AGL' },
  'm QNH': { unit: 'm', datum: 'AMSL' },
  'ft QNH': { unit: 'ft', datum: 'AMSL' },
  'm STD': { unit: 'm', datum: 'FL' },
  FL: { unit: 'FL', datum: 'FL' },
};

const altitudeSchema = z
  .object({ Type: altitudeTypeSchema, Altitude: z.number().nonnegative() })
  .transform(({ Type, Altitude }): PublishedAltitude => ({ value: Altitude, ...UNIT_AND_DATUM_BY_TYPE[Type] }));

const unitSystemSchema = z.object({ Alt: altitudeSchema, Alt2: altitudeSchema.nullish() });

/** The `Lower` or `Upper` property of a feature. */
export const shvLimitSchema = z
  .object({ Metric: unitSystemSchema, Imperial: unitSystemSchema.nullish() })
  .transform(({ Metric, Imperial }): AirspaceLimit => ({
    metric: Metric.Alt,
    imperial: Imperial?.Alt ?? null,
    alternative: Metric.Alt2 ? { metric: Metric.Alt2, imperial: Imperial?.Alt2 ?? null } : null,
  }));
