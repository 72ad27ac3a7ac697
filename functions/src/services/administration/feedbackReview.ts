import type { FeedbackPage, ListFeedbackRequest, SetFeedbackStatusRequest } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { createFeedbackReviewRepository } from '../../repositories/administration/createFeedbackReviewRepository';
import { ServiceError } from '../ServiceError';

const PAGE_SIZE = 20;

export async function listFeedback({ firestore }: ServiceContext, request: ListFeedbackRequest): Promise<FeedbackPage> {
  const repository = createFeedbackReviewRepository(firestore);
  const [feedback, totalCount] = await Promise.all([
    repository.readFeedback(request, PAGE_SIZE + 1),
    repository.countFeedback(request),
  ]);
  const items = feedback.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const nextCursor = lastItem && feedback.length > PAGE_SIZE ? [lastItem.createdAt, lastItem.id] : null;
  return { items, nextCursor, totalCount };
}

export async function setFeedbackStatus(
  { firestore }: ServiceContext,
  request: SetFeedbackStatusRequest,
): Promise<void> {
  const isUpdated = await createFeedbackReviewRepository(firestore).writeStatus(request);
  if (!isUpdated) {
    throw new ServiceError('notFound', `feedbackId=${request.feedbackId} does not exist`);
  }
}
