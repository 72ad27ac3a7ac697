import { applyMutations, type Mutation, type OwnedCollectionName } from '@favonio/domain';

import type { OfflineCache } from '@/core/cache/createOfflineCache';
import type { AppServices } from '@/core/services/AppServices';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';

import { createMemberQuery, getSessionMemberId } from '../Member/Member';
import { markMutationRefused, removeMutations } from './mutationQueue';
import { createOwnedDataSource, type OwnedCollections } from './createOwnedDataSource';

type SendResult = 'confirmed' | 'retryable' | 'refused';

/** Resolves with the mutation as the server applied it. */
async function writeToServer<Name extends OwnedCollectionName>(
  collections: OwnedCollections,
  mutation: Mutation<Name>,
): Promise<Mutation<Name>> {
  const collection = collections[mutation.collectionName];
  if (mutation.document === null) {
    await collection.deleteDocument(mutation.documentId);
    return mutation;
  }
  const document = await collection.saveDocument(mutation.document);
  return { ...mutation, documentId: document.id, document };
}

async function updateStoredCopy(cache: OfflineCache, mutation: Mutation): Promise<void> {
  if (mutation.memberId === null || mutation.memberId !== getSessionMemberId()) {
    return;
  }
  const query = createMemberQuery(createOwnedDataSource(mutation.collectionName), mutation.memberId);
  const filter = { queryKey: query.key };
  const entry = cache.getEntry(query);
  const needsReload = entry === undefined || cache.queryClient.isFetching(filter) > 0;

  // A load that began before the write would replace the copy with the older state.
  void cache.queryClient.cancelQueries(filter);
  if (entry) {
    cache.setEntry(query, { value: applyMutations(entry.value, [mutation]) });
  }
  await cache.waitForWrites();
  if (needsReload) {
    await cache.queryClient.invalidateQueries(filter);
  }
}

/** After its member's session has ended, a write is refused for its missing token and not for its content. */
function isFinalRefusal(error: unknown, { memberId }: Mutation): boolean {
  return error instanceof RefusedRequestError && (memberId === null || memberId === getSessionMemberId());
}

function containsTypedText({ document }: Mutation): boolean {
  return document !== null && 'text' in document;
}

/** The mutation leaves the queue last, so that an interruption at any step causes a harmless replay and no loss. */
export async function sendMutation({ repositories, cache }: AppServices, mutation: Mutation): Promise<SendResult> {
  const dequeueMutation = () => removeMutations((queued) => queued === mutation);
  try {
    await updateStoredCopy(cache, await writeToServer(repositories, mutation));
    await dequeueMutation();
    return 'confirmed';
  } catch (error) {
    if (!isFinalRefusal(error, mutation)) {
      return 'retryable';
    }
    await (containsTypedText(mutation) ? markMutationRefused(mutation) : dequeueMutation());
    return 'refused';
  }
}
