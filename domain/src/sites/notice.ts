import { z } from 'zod';

import { idSchema, isoDateSchema, type IsoDate } from '../common';

export const NOTICE_LIMITS = { minTextLength: 3, maxTextLength: 1000 } as const;

export const noticeInputSchema = z
  .object({
    siteId: idSchema,
    text: z.string().trim().min(NOTICE_LIMITS.minTextLength).max(NOTICE_LIMITS.maxTextLength),
    validFrom: isoDateSchema,
    validTo: isoDateSchema,
  })
  .refine((notice) => notice.validTo >= notice.validFrom, {
    path: ['validTo'],
    error: 'validTo must not be before validFrom',
  });
export type NoticeInput = z.infer<typeof noticeInputSchema>;

export const noticeSchema = noticeInputSchema.safeExtend({ id: idSchema, createdBy: z.string() });
export type Notice = z.infer<typeof noticeSchema>;

/** Both ends of the range are inclusive. */
export function isNoticeActive(notice: Notice, date: IsoDate): boolean {
  return notice.validFrom <= date && date <= notice.validTo;
}
