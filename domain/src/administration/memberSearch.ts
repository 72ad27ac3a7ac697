import { z } from 'zod';

import { memberIdSchema, memberSchema } from '../members';
import { createPageSchema } from './page';

const MAX_SEARCH_TEXT_LENGTH = 80;

/** What an admin sees of a member. It omits the birth date and the sign-in link. */
export const memberSummarySchema = memberSchema.pick({
  id: true,
  memberNo: true,
  firstName: true,
  lastName: true,
  clubIds: true,
  roles: true,
  editorClubIds: true,
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const findMembersRequestSchema = z.object({
  /** Without any word, the result lists the editors. */
  searchText: z.string().max(MAX_SEARCH_TEXT_LENGTH),
  cursor: z.tuple([memberSchema.shape.lastName, memberSchema.shape.firstName, memberIdSchema]).nullable(),
});
export type FindMembersRequest = z.infer<typeof findMembersRequestSchema>;

export const memberPageSchema = createPageSchema(memberSummarySchema);
