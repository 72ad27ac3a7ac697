import type { z } from 'zod';

import type { CachedQuery, Retention } from './CachedQuery';

interface ApiQueryOptions<Value> {
  path: string;
  schema: z.ZodType<Value>;
  retention: Retention;
  refreshIntervalMs: number;
}

/** A query for one JSON route of the API, revalidated with its ETag. */
export function createApiQuery<Value>({ path, schema, ...options }: ApiQueryOptions<Value>): CachedQuery<Value> {
  return {
    ...options,
    key: ['api', path],
    async loadValue({ api }, previous) {
      const result = await api.fetchJson(path, previous?.syncToken);
      if (result.isModified) {
        return { value: schema.parse(result.body), syncToken: result.etag };
      }
      if (!previous) {
        throw new Error(`GET ${path} returned HTTP 304 to a request without If-None-Match`);
      }
      return previous;
    },
  };
}
