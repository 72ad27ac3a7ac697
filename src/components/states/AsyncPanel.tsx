import type { ReactNode } from 'react';

import type { Resource } from '@/core/cache/Resource';

import { LoadingState } from './LoadingState';
import { ResourceStatusNotice } from './ResourceStatusNotice';

interface AsyncPanelProps<Data> {
  resource: Resource<Data>;
  /** Names what failed, such as "Forecast did not load". */
  errorTitle: string;
  /** Skeleton blocks in the shape of the content. */
  skeleton: ReactNode;
  /** Shown when the data is null or an empty array. */
  empty?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

/**
 * Draws a resource's skeleton, content, empty state, error with retry, or offline label. A stored copy is always
 * drawn, below the notice that says how old it is. The parts are siblings, so the parent's `gap` spaces them.
 */
export function AsyncPanel<Data>({ resource, errorTitle, skeleton, empty, children }: AsyncPanelProps<Data>) {
  const { data, status } = resource;

  function renderBody(): ReactNode {
    if (data === undefined) {
      return status === 'loading' && <LoadingState>{skeleton}</LoadingState>;
    }
    return data === null || (Array.isArray(data) && data.length === 0) ? empty : children(data);
  }

  return (
    <>
      <ResourceStatusNotice state={resource} hasData={data !== undefined} errorTitle={errorTitle} />
      {renderBody()}
    </>
  );
}
