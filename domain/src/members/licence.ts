import { z } from 'zod';

import { idSchema, isoDateSchema, type IsoDate } from '../common';
import { memberIdSchema } from './member';

export const LICENCE_CATEGORIES = ['paraglider', 'hangGlider'] as const;
export const LICENCE_LEVELS = ['student', 'pilot', 'tandem', 'instructor'] as const;

export const licenceSchema = z.object({
  id: idSchema,
  memberId: memberIdSchema,
  category: z.enum(LICENCE_CATEGORIES),
  level: z.enum(LICENCE_LEVELS),
  number: z.string().trim().min(1).max(40),
  issuedOn: isoDateSchema,
  validUntil: isoDateSchema.nullable(),
  endorsements: z.array(z.string().trim().min(1).max(80)),
});
export type Licence = z.infer<typeof licenceSchema>;

/** `validUntil` is inclusive. A licence without one does not expire. */
export function isLicenceExpired({ validUntil }: Licence, today: IsoDate): boolean {
  return validUntil !== null && validUntil < today;
}

/** Valid licences first, and the most recently issued first within each group. */
export function sortLicences(licences: Licence[], today: IsoDate): Licence[] {
  return [...licences].sort(
    (first, second) =>
      Number(isLicenceExpired(first, today)) - Number(isLicenceExpired(second, today)) ||
      second.issuedOn.localeCompare(first.issuedOn),
  );
}
