import {
  airspaceSchema,
  CHART_ROUNDING_M,
  convertToMetres,
  type Airspace,
  type PublishedAltitude,
  type PublishedLevel,
} from '@favonio/domain';
import { z } from 'zod';

import { sampleOutlineSchema } from './sampleOutlineSchema';

const DEFAULT_PROPERTIES = {
  icaoClass: null,
  activations: [],
  isInformational: false,
  hasDropZone: false,
  hasLocalAgreement: false,
  validityPeriods: [],
  callsign: '',
  frequency: '',
  remarks: '',
} satisfies Partial<Airspace>;

function createMetricLevel(value: number, datum: PublishedAltitude['datum']): PublishedLevel {
  return { metric: { value, unit: 'm', datum }, imperial: null };
}

function createImperialLevel(imperial: PublishedAltitude): PublishedLevel {
  const roundedM = Math.round(convertToMetres(imperial) / CHART_ROUNDING_M) * CHART_ROUNDING_M;
  return { ...createMetricLevel(roundedM, imperial.datum), imperial };
}

const levelSchema = z.union([
  z.object({ aboveGroundM: z.number() }).transform(({ aboveGroundM }) => createMetricLevel(aboveGroundM, 'AGL')),
  z.object({ altitudeM: z.number() }).transform(({ altitudeM }) => createMetricLevel(altitudeM, 'AMSL')),
  z
    .object({ altitudeFt: z.number() })
    .transform(({ altitudeFt }) => createImperialLevel({ value: altitudeFt, unit: 'ft', datum: 'AMSL' })),
  z
    .object({ flightLevel: z.number() })
    .transform(({ flightLevel }) => createImperialLevel({ value: flightLevel, unit: 'FL', datum: 'FL' })),
]);

/** The short notation of airspaces.json and wildlifeZones.json. A zone without `floor` starts at the ground. */
export const sampleZoneSchema = airspaceSchema
  .partial()
  .extend({
    name: z.string(),
    type: z.string(),
    floor: levelSchema.prefault({ aboveGroundM: 0 }),
    alternativeFloor: levelSchema.nullable().default(null),
    ceiling: levelSchema,
    outline: sampleOutlineSchema,
  })
  .transform(({ floor, alternativeFloor, ceiling, outline, ...properties }): Airspace => ({
    ...DEFAULT_PROPERTIES,
    ...properties,
    id: properties.name,
    floor: { ...floor, alternative: alternativeFloor },
    ceiling: { ...ceiling, alternative: null },
    rings: outline,
  }));
