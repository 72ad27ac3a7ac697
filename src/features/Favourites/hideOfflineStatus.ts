import type { Resource } from '@/core/cache/Resource';

/** A stored copy of the member's own content does not go out of date like weather, so it needs no offline label. */
export function hideOfflineStatus<Data>(resource: Resource<Data>): Resource<Data> {
  return resource.status === 'offline' && resource.data !== undefined ? { ...resource, status: 'ready' } : resource;
}
