import { useMemo } from 'react';

import type { Resource } from './Resource';

/** Applies `deriveData`, which must be referentially stable, whenever the resource's data changes. */
export function useDerivedResource<Source, Derived>(
  resource: Resource<Source>,
  deriveData: (source: Source) => Derived,
): Resource<Derived> {
  const source = resource.data;
  const data = useMemo(() => (source === undefined ? undefined : deriveData(source)), [source, deriveData]);
  return { ...resource, data };
}
