import { useMemo } from 'react';

import { createSearchIndex } from '@/utils/createSearchIndex';

/** The items that match `query`, or all of them while it is blank. `items` and `getText` must be referentially stable. */
export function useSearch<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
  const searchItems = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  return useMemo(() => (query.trim() === '' ? items : searchItems(query)), [items, query, searchItems]);
}
