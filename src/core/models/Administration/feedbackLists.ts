import type { FeedbackFilter, FeedbackListItem } from '@favonio/domain';

import type { AppServices } from '@/core/services/AppServices';
import { useServices } from '@/core/services/ServicesContext';

import { updatePagedLists, usePagedList, type PagedList } from './pagedLists';

const QUERY_KEY_PREFIX = 'feedbackReview';

export function useFeedbackList(filter: FeedbackFilter): PagedList<FeedbackListItem> {
  const { administration } = useServices().repositories;
  return usePagedList([QUERY_KEY_PREFIX, filter.status, filter.category], (cursor) =>
    administration.listFeedback(filter, cursor),
  );
}

export async function setFeedbackStatus(
  { cache, repositories }: AppServices,
  feedback: FeedbackListItem,
  status: FeedbackListItem['status'],
): Promise<void> {
  await repositories.administration.setFeedbackStatus({ feedbackId: feedback.id, status });
  updatePagedLists<FeedbackListItem>(cache, [QUERY_KEY_PREFIX, feedback.status], (items) =>
    items.filter(({ id }) => id !== feedback.id),
  );
}
