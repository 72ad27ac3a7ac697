import { z } from 'zod';

import { epochMsSchema, idSchema } from '../common';
import { memberIdSchema } from '../members';

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'data'] as const;
export const FEEDBACK_STATUSES = ['new', 'read', 'done'] as const;
export const FEEDBACK_LIMITS = { minTextLength: 10, maxTextLength: 2000, maxDiagnosticsLength: 1000 } as const;

export const feedbackInputSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z.string().trim().min(FEEDBACK_LIMITS.minTextLength).max(FEEDBACK_LIMITS.maxTextLength),
  appVersion: z.string().min(1).max(40),
  diagnostics: z.string().min(1).max(FEEDBACK_LIMITS.maxDiagnosticsLength).nullable(),
});

export const feedbackSchema = feedbackInputSchema.extend({
  id: idSchema,
  memberId: memberIdSchema.nullable(),
  createdAt: epochMsSchema,
  status: z.enum(FEEDBACK_STATUSES),
});
export type Feedback = z.infer<typeof feedbackSchema>;
