import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { useServices } from '../services/ServicesContext';
import { applyCollectionChanges, type CollectionQuery } from './createCollectionQuery';
import { useCachedQuery } from './useCachedQuery';

/** Applies changes to the stored copy as they happen, while the app is in the foreground. */
export function useCollectionListener<Entity extends { id: string }>(query: CollectionQuery<Entity>): void {
  const { cache, repositories } = useServices();
  const isVisible = useIsScreenVisible();
  const hasCopy = useCachedQuery(query).data !== undefined;

  useEffect(() => {
    if (!hasCopy || !isVisible) {
      return undefined;
    }
    return query.selectCollection(repositories).subscribeToChanges(cache.getEntry(query)?.syncToken, (changes) => {
      cache.setEntry(query, applyCollectionChanges(cache.getEntry(query), changes));
    });
  }, [cache, repositories, query, hasCopy, isVisible]);
}
