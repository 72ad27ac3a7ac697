import { z } from 'zod';

import { idSchema, isoDateSchema, type IsoDate } from '../common';
import { addDays } from '../time';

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

const NOTICE_PERIODS = ['active', 'upcoming', 'past'] as const;
export type NoticePeriod = (typeof NOTICE_PERIODS)[number];

/** Both ends of the range are inclusive. */
export function getNoticePeriod(notice: Pick<Notice, 'validFrom' | 'validTo'>, date: IsoDate): NoticePeriod {
  if (date < notice.validFrom) {
    return 'upcoming';
  }
  return date <= notice.validTo ? 'active' : 'past';
}

export function isNoticeActive(notice: Notice, date: IsoDate): boolean {
  return getNoticePeriod(notice, date) === 'active';
}

/** The periods that have a notice. Past notices are sorted latest first, the others earliest first. */
export function groupNoticesByPeriod(notices: Notice[], today: IsoDate) {
  const sortedNotices = [...notices].sort((first, second) => first.validFrom.localeCompare(second.validFrom));
  return NOTICE_PERIODS.map((period) => {
    const periodNotices = sortedNotices.filter((notice) => getNoticePeriod(notice, today) === period);
    return { period, notices: period === 'past' ? periodNotices.reverse() : periodNotices };
  }).filter((group) => group.notices.length > 0);
}

/** A notice that started today has no earlier day to end on, so it can only be deleted. */
export function canEndNotice(notice: Notice, today: IsoDate): boolean {
  return isNoticeActive(notice, today) && notice.validFrom < today;
}

/** Ends the notice yesterday, so that pilots stop seeing it at once. */
export function endNotice(notice: Notice, today: IsoDate): Notice {
  return { ...notice, validTo: addDays(today, -1) };
}
