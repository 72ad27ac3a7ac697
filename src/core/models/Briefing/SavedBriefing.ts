import { epochMsSchema, noticeSchema, siteSchema } from '@favonio/domain';
import { z } from 'zod';

import { keyedEntrySchema } from '@/core/cache/createEntryStorage';

export const MAX_BRIEFING_SITE_COUNT = 40;

const BRIEFING_PART_NAMES = [
  'forecasts',
  'windgram',
  'foehn',
  'stations',
  'notices',
  'airspace',
  'obstacles',
  'terrain',
  'map',
] as const;
export type BriefingPartName = (typeof BRIEFING_PART_NAMES)[number];

export const briefingSelectionSchema = z.object({
  /** A member's selection reveals their favourites, so it is deleted at sign-out. Null for a guest. */
  memberId: z.string().nullable(),
  siteIds: z.array(z.string()),
  stationIds: z.array(z.string()),
});
export type BriefingSelection = z.infer<typeof briefingSelectionSchema>;

/** An immutable snapshot. Saving again replaces it as a whole. */
export const savedBriefingSchema = z.object({
  formatVersion: z.literal(1),
  savedAtMs: epochMsSchema,
  sizeBytes: z.number(),
  selection: briefingSelectionSchema,
  /** `syncedAtMs` is null for a part that could not be loaded. */
  parts: z.array(z.object({ name: z.enum(BRIEFING_PART_NAMES), syncedAtMs: epochMsSchema.nullable() })),
  /** The selected sites with their landings, and their notices, as they were. */
  sites: z.array(siteSchema),
  notices: z.array(noticeSchema),
  /** The cache entries that could otherwise be evicted. */
  entries: z.array(keyedEntrySchema),
});
export type SavedBriefing = z.infer<typeof savedBriefingSchema>;
