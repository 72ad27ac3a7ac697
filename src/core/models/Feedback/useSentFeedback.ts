import type { Feedback } from '@favonio/domain';

import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

import { useOwnedDocuments } from '../Mutation/Mutation';

function sortNewestFirst(feedback: Feedback[]): Feedback[] {
  return [...feedback].sort((first, second) => second.createdAt - first.createdAt);
}

/** The member's own feedback, including what is still queued. */
export function useSentFeedback(): Resource<Feedback[]> {
  return useDerivedResource(useOwnedDocuments('feedback'), sortNewestFirst);
}
