import { z } from 'zod';

import type { IsoDate } from '../common';
import { memberSchema, type Member } from './member';

export const membershipCardSchema = memberSchema.pick({ membershipStatus: true, validUntil: true }).extend({
  /** The content of the QR code: a signed link to the check page. Null unless the membership is valid. */
  checkUrl: z.string().nullable(),
});
export type MembershipCard = z.infer<typeof membershipCardSchema>;

export type Membership = Pick<Member, 'membershipStatus' | 'validUntil'>;

/** An active membership counts as lapsed from the day after `validUntil`, even before the record is updated. */
export function getEffectiveMembershipStatus(membership: Membership, today: IsoDate): Member['membershipStatus'] {
  const { membershipStatus, validUntil } = membership;
  return membershipStatus === 'active' && validUntil < today ? 'lapsed' : membershipStatus;
}

export function isMembershipValid(membership: Membership, today: IsoDate): boolean {
  return getEffectiveMembershipStatus(membership, today) === 'active';
}

/** Groups a numeric `memberNo` in thousands with no-break spaces: "48 213". */
export function formatMemberNo(memberNo: string): string {
  return /^\d+$/.test(memberNo) ? memberNo.replace(/\B(?=(\d{3})+$)/g, '\u00A0') : memberNo;
}
