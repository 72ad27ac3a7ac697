import { applyMutations, type Mutation, type OwnedCollectionName, type OwnedDocuments } from '@favonio/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { OfflineCache } from '@/core/cache/createOfflineCache';
import type { Resource } from '@/core/cache/Resource';
import { useServices } from '@/core/services/ServicesContext';

import { createMemberQuery, getSessionMemberId, useMemberQuery, useSessionMemberId } from '../Member/Member';
import { useMutationQueue } from './mutationQueue';
import { createOwnedDataSource } from './createOwnedDataSource';

function selectMutations<Name extends OwnedCollectionName>(mutations: Mutation[], name: Name, memberId: string | null) {
  return mutations.filter(
    (mutation): mutation is Mutation<Name> => mutation.collectionName === name && mutation.memberId === memberId,
  );
}

/** The current user's unconfirmed changes to one collection. */
export function useQueuedMutations<Name extends OwnedCollectionName>(name: Name): Mutation<Name>[] {
  const memberId = useSessionMemberId();
  return useMutationQueue(useShallow(({ mutations }) => selectMutations(mutations, name, memberId)));
}

/** The member's stored documents with the queued changes applied. */
export function useOwnedDocuments<Name extends OwnedCollectionName>(name: Name): Resource<OwnedDocuments[Name][]> {
  const resource = useMemberQuery(createOwnedDataSource(name));
  const mutations = useQueuedMutations(name);
  const storedDocuments = resource.data;
  const data = useMemo(
    () => (mutations.length > 0 ? applyMutations(storedDocuments ?? [], mutations) : storedDocuments),
    [storedDocuments, mutations],
  );
  return { ...resource, data };
}

/** useOwnedDocuments outside React. Loads nothing. */
export function getOwnedDocuments<Name extends OwnedCollectionName>(cache: OfflineCache, name: Name) {
  const memberId = getSessionMemberId();
  const storedDocuments = cache.getEntry(createMemberQuery(createOwnedDataSource(name), memberId))?.value ?? [];
  return applyMutations(storedDocuments, selectMutations(useMutationQueue.getState().mutations, name, memberId));
}

/** Loads a collection only until a copy is stored. The screens that show it refresh it, which saves reads at start-up. */
export function useOwnedDocumentPrefetch(name: OwnedCollectionName): void {
  const { cache } = useServices();
  const memberId = useSessionMemberId();
  const source = createOwnedDataSource(name);
  useMemberQuery(source, { isEnabled: cache.getEntry(createMemberQuery(source, memberId)) === undefined });
}
