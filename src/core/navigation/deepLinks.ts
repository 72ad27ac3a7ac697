/** Matches `scheme` in the app configuration. */
export const DEEP_LINK_PREFIX = 'favonio://';

export function createDeepLink(collection: 'sites' | 'stations', id: string): string {
  return `${DEEP_LINK_PREFIX}${collection}/${encodeURIComponent(id)}`;
}
