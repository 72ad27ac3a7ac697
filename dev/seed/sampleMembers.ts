import { licenceSchema, memberSchema } from '@favonio/domain';
import { z } from 'zod';

import membersJson from '../sampleData/members.json';

/** `validUntilYearOffset` counts from the current year, so that the samples never go out of date. */
const sampleLicenceSchema = licenceSchema
  .omit({ id: true, memberId: true, validUntil: true })
  .extend({ validUntilYearOffset: z.int().optional() });

const sampleMemberSchema = memberSchema.omit({ authSubject: true, validUntil: true }).extend({
  membershipStatus: memberSchema.shape.membershipStatus.default('active'),
  validUntilYearOffset: z.int().default(0),
  roles: memberSchema.shape.roles.default(['member']),
  editorClubIds: memberSchema.shape.editorClubIds.default([]),
  licences: z.array(sampleLicenceSchema).default([]),
  /** Present for the members that `npm run dev` lists as test logins. */
  loginDescription: z.string().optional(),
});

/** Invented people. */
export const sampleMembers = z.array(sampleMemberSchema).parse(membersJson);
