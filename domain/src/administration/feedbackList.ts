import { z } from 'zod';

import { epochMsSchema, idSchema } from '../common';
import { feedbackSchema } from '../memberContent';
import { memberSchema } from '../members';
import { createPageSchema } from './page';

/** The end of the year 9999, the last instant that Firestore can store. */
const MAX_TIMESTAMP_MS = 253_402_300_799_999;

export const feedbackAuthorSchema = memberSchema.pick({ memberNo: true, firstName: true, lastName: true });

/** The texts have no length limits: the rules count and trim differently, and one message must not fail a page. */
export const feedbackListItemSchema = feedbackSchema.extend({
  text: z.string(),
  appVersion: z.string(),
  diagnostics: z.string().nullable(),
  /** Null for a guest and for a deleted account. */
  author: feedbackAuthorSchema.nullable(),
});
export type FeedbackListItem = z.infer<typeof feedbackListItemSchema>;

const feedbackFilterSchema = z.object({
  status: feedbackSchema.shape.status,
  /** Null matches every category. */
  category: feedbackSchema.shape.category.nullable(),
});
export type FeedbackFilter = z.infer<typeof feedbackFilterSchema>;

export const listFeedbackRequestSchema = feedbackFilterSchema.extend({
  cursor: z.tuple([epochMsSchema.max(MAX_TIMESTAMP_MS), idSchema]).nullable(),
});
export type ListFeedbackRequest = z.infer<typeof listFeedbackRequestSchema>;

/** `totalCount` counts the matches on all pages. */
export const feedbackPageSchema = createPageSchema(feedbackListItemSchema).extend({ totalCount: z.int() });
export type FeedbackPage = z.infer<typeof feedbackPageSchema>;

export const setFeedbackStatusRequestSchema = z.object({ feedbackId: idSchema, status: feedbackSchema.shape.status });
export type SetFeedbackStatusRequest = z.infer<typeof setFeedbackStatusRequestSchema>;
