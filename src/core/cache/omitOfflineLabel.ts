import type { Resource } from './Resource';

/** For a copy that does not age, or that the screen's own offline label covers. A missing copy is still reported. */
export function omitOfflineLabel<Data>(resource: Resource<Data>): Resource<Data> {
  return resource.status === 'offline' && resource.data !== undefined ? { ...resource, status: 'ready' } : resource;
}
