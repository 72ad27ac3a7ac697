import type { Resource } from '@/core/cache/Resource';

/** For a panel on a screen whose own offline label covers it. A missing copy is still reported. */
export function omitOfflineLabel<Data>(resource: Resource<Data>): Resource<Data> {
  return resource.status === 'offline' && resource.data !== undefined ? { ...resource, status: 'ready' } : resource;
}
