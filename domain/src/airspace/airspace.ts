import { z } from 'zod';

import { isoDateSchema, type IsoDate } from '../common';
import { airspaceLimitSchema } from './airspaceLimit';
import { ringsSchema } from './coordinates';

/** Conditions under which a zone is active. No source says whether one holds now, so each zone counts as active. */
const activationSchema = z.enum(['hx', 'dabs', 'militaryHours']);
export type AirspaceActivation = z.infer<typeof activationSchema>;

/** A volume of airspace. A wildlife zone has the same fields. */
export const airspaceSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** The provider's code, such as CTR, TMA, R, Q or Airfield. Unknown codes are kept. */
  type: z.string(),
  icaoClass: z.string().nullable(),
  floor: airspaceLimitSchema,
  ceiling: airspaceLimitSchema,
  activations: z.array(activationSchema),
  /** True for zones without an entry restriction, such as glider sectors. */
  isInformational: z.boolean(),
  hasDropZone: z.boolean(),
  hasLocalAgreement: z.boolean(),
  /** Inclusive calendar days; null is an open end. Empty for a permanent zone. */
  validityPeriods: z.array(z.object({ validFrom: isoDateSchema.nullable(), validTo: isoDateSchema.nullable() })),
  callsign: z.string(),
  frequency: z.string(),
  remarks: z.string(),
  rings: ringsSchema,
});
export type Airspace = z.infer<typeof airspaceSchema>;

export type AirspaceCategory = 'controlled' | 'restricted' | 'danger' | 'aerodrome' | 'informational';

const CATEGORY_BY_TYPE = new Map<string, AirspaceCategory>([
  ['CTR', 'controlled'],
  ['TMA', 'controlled'],
  ['CTA', 'controlled'],
  ['AWY', 'controlled'],
  ['Q', 'danger'],
  ['Airfield', 'aerodrome'],
  ['Heliport', 'aerodrome'],
  ['FIZ', 'aerodrome'],
  ['RMZ', 'aerodrome'],
]);

/** An unknown type counts as restricted. */
export function getAirspaceCategory({ type, isInformational }: Airspace): AirspaceCategory {
  return isInformational ? 'informational' : (CATEGORY_BY_TYPE.get(type) ?? 'restricted');
}

export function findValidityPeriod({ validityPeriods }: Airspace, date: IsoDate) {
  return validityPeriods.find(({ validFrom, validTo }) => (validFrom ?? date) <= date && date <= (validTo ?? date));
}

export function isAirspaceValidOn(airspace: Airspace, date: IsoDate): boolean {
  return airspace.validityPeriods.length === 0 || findValidityPeriod(airspace, date) !== undefined;
}
