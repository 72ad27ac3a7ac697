import { SECOND_MS } from '@favonio/domain';

import { ProviderError } from './ProviderError';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
export const HTTP_NOT_MODIFIED = 304;

export type FetchFunction = (url: string, init?: RequestInit) => Promise<Response>;

interface RequestOptions {
  headers?: Record<string, string>;
  /** Sent as If-None-Match. */
  etag?: string | null;
  /** Covers the headers and the body. */
  timeoutMs?: number;
}

interface BufferedResponse {
  status: number;
  etag: string | null;
  body: Buffer;
}

/** Every method rejects with a ProviderError unless the status is 2xx or 304. */
export interface HttpClient {
  /** Leaves the body unread, for streaming. */
  fetchResponse(url: string, options?: RequestOptions): Promise<Response>;
  fetchBytes(url: string, options?: RequestOptions): Promise<BufferedResponse>;
  fetchJson(url: string, options?: Omit<RequestOptions, 'etag'>): Promise<unknown>;
}

export function createHttpClient(fetchUrl: FetchFunction, userAgent: string): HttpClient {
  async function fetchResponse(url: string, { headers, etag, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {}) {
    const response = await fetchUrl(url, {
      headers: { 'User-Agent': userAgent, ...(etag ? { 'If-None-Match': etag } : {}), ...headers },
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((cause: unknown) => {
      throw new ProviderError(`GET ${url} failed`, { cause });
    });
    if (!response.ok && response.status !== HTTP_NOT_MODIFIED) {
      await response.body?.cancel();
      throw new ProviderError(`GET ${url} returned HTTP ${response.status}`, { httpStatus: response.status });
    }
    return response;
  }

  return {
    fetchResponse,

    async fetchBytes(url, options) {
      const response = await fetchResponse(url, options);
      const body = await response.arrayBuffer().catch((cause: unknown) => {
        throw new ProviderError(`GET ${url} returned an incomplete body`, { cause });
      });
      return { status: response.status, etag: response.headers.get('ETag'), body: Buffer.from(body) };
    },

    async fetchJson(url, options) {
      const response = await fetchResponse(url, options);
      return response.json().catch((cause: unknown) => {
        throw new ProviderError(`GET ${url} returned invalid JSON`, { cause });
      });
    },
  };
}
