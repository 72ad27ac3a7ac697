import { z } from 'zod';

import { epochMsSchema, idSchema } from '../common';
import { memberIdSchema } from '../members';

export const SITE_NOTE_LIMITS = { maxTextLength: 2000 } as const;

export const siteNoteInputSchema = z.object({ text: z.string().trim().min(1).max(SITE_NOTE_LIMITS.maxTextLength) });

export const siteNoteSchema = siteNoteInputSchema.extend({
  id: z.string(),
  memberId: memberIdSchema,
  siteId: idSchema,
  updatedAt: epochMsSchema,
});
export type SiteNote = z.infer<typeof siteNoteSchema>;

/** The id derives from member and site, so a replayed write changes nothing. */
export function getSiteNoteId(memberId: string, siteId: string): string {
  return `${memberId}_${siteId}`;
}
