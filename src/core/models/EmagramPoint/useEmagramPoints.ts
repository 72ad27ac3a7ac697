import type { EmagramPoint } from '@favonio/domain';

import { createCollectionQuery } from '@/core/cache/createCollectionQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

export const emagramPointsQuery = createCollectionQuery<EmagramPoint>(
  'emagramPoints',
  (repositories) => repositories.emagramPoints,
);

export function useEmagramPoints(): Resource<EmagramPoint[]> {
  return useCachedQuery(emagramPointsQuery);
}
