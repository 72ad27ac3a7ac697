import { z } from 'zod';

import { idSchema, isoDateSchema } from '../common';

export const MEMBERSHIP_STATUSES = ['active', 'lapsed', 'suspended'] as const;
export const MEMBER_ROLES = ['member', 'editor', 'admin'] as const;

/** Excludes the underscore, which separates the member id from the target in favourite and note ids. */
export const memberIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

/** A string, because leading zeros are significant. */
export const memberNoSchema = z.string().regex(/^[A-Za-z0-9-]{1,20}$/);

export const memberSchema = z.object({
  id: memberIdSchema,
  /** The Firebase uid while a sign-in is linked. */
  authSubject: z.string().nullable(),
  memberNo: memberNoSchema,
  firstName: z.string().trim().min(1).max(80),
  lastName: z.string().trim().min(1).max(80),
  birthDate: isoDateSchema,
  clubIds: z.array(idSchema),
  membershipStatus: z.enum(MEMBERSHIP_STATUSES),
  validUntil: isoDateSchema,
  roles: z.array(z.enum(MEMBER_ROLES)),
  editorClubIds: z.array(idSchema),
});
export type Member = z.infer<typeof memberSchema>;

/** The server-only document `memberContacts/{memberId}`. */
export const memberContactSchema = z.object({ email: z.email().max(254) });

export function isAdmin(member: Member | null): boolean {
  return member !== null && member.roles.includes('admin');
}

export function canEditClub(member: Member | null, clubId: string): boolean {
  if (member === null) {
    return false;
  }
  return isAdmin(member) || (member.roles.includes('editor') && member.editorClubIds.includes(clubId));
}
