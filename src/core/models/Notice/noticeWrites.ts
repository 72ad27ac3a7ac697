import type { Notice } from '@favonio/domain';

import type { AppServices } from '@/core/services/AppServices';
import { writeThroughCache } from '@/core/writes/writeThroughCache';

import { noticesQuery } from './noticeHooks';

export function saveNotice({ cache, repositories }: AppServices, notice: Notice): Promise<void> {
  return writeThroughCache(cache, noticesQuery, {
    sendRequest: () => repositories.notices.saveDocument(notice),
    updated: [notice],
  });
}

export function deleteNotice({ cache, repositories }: AppServices, noticeId: string): Promise<void> {
  return writeThroughCache(cache, noticesQuery, {
    sendRequest: () => repositories.notices.deleteDocument(noticeId),
    deletedIds: [noticeId],
  });
}
