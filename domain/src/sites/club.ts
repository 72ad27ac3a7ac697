import { z } from 'zod';

import { idSchema } from '../common';

export const CLUB_LIMITS = {
  minNameLength: 3,
  maxNameLength: 80,
  maxRegionLength: 80,
  maxContactNoteLength: 1000,
  maxWebsiteUrlLength: 200,
} as const;

export const clubInputSchema = z.object({
  name: z.string().trim().min(CLUB_LIMITS.minNameLength).max(CLUB_LIMITS.maxNameLength),
  region: z.string().trim().max(CLUB_LIMITS.maxRegionLength),
  contactNote: z.string().trim().max(CLUB_LIMITS.maxContactNoteLength),
  websiteUrl: z
    .string()
    .max(CLUB_LIMITS.maxWebsiteUrlLength)
    .regex(/^https:\/\/\S+$/, 'websiteUrl must start with https:// and contain no spaces')
    .nullable(),
});

export const clubSchema = clubInputSchema.extend({ id: idSchema });
export type Club = z.infer<typeof clubSchema>;
