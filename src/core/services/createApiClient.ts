import { SERVER_TIME_HEADER } from '@favonio/domain';

import type { ServerClock } from './createServerClock';
import { ApiError, ConnectionError } from './requestErrors';
import { runWithTimeout } from './requestTimeout';

const HTTP_NOT_MODIFIED = 304;

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

type JsonResult = { isModified: true; body: unknown; etag: string | undefined } | { isModified: false };

/** A request rejects with a ConnectionError or an ApiError. */
export interface ApiClient {
  getUrl(path: string): string;
  fetchJson(path: string, etag?: string): Promise<JsonResult>;
  /** For immutable content. An HTTP cache may answer, so the response does not correct the clock. */
  fetchBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: FetchFunction;
  clock: ServerClock;
}

export function createApiClient({ baseUrl, fetch, clock }: ApiClientOptions): ApiClient {
  function sendRequest<Result>(
    path: string,
    headers: Record<string, string>,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    return runWithTimeout(async (signal) => {
      const throwConnectionError = (cause: unknown): never => {
        throw new ConnectionError(`GET ${path} failed`, { cause });
      };
      const response = await fetch(baseUrl + path, { headers, signal }).catch(throwConnectionError);
      if (!response.ok && response.status !== HTTP_NOT_MODIFIED) {
        throw new ApiError(path, response.status);
      }
      // A captive portal answers 200 with a page of its own.
      if (!response.headers.has(SERVER_TIME_HEADER)) {
        throw new ConnectionError(`The response to GET ${path} has no ${SERVER_TIME_HEADER} header`);
      }
      return readResponse(response).catch(throwConnectionError);
    });
  }

  return {
    getUrl: (path) => baseUrl + path,

    fetchJson(path, etag) {
      return sendRequest<JsonResult>(path, etag ? { 'If-None-Match': etag } : {}, async (response) => {
        clock.recordServerTime(Number(response.headers.get(SERVER_TIME_HEADER)));
        if (response.status === HTTP_NOT_MODIFIED) {
          return { isModified: false };
        }
        return { isModified: true, body: await response.json(), etag: response.headers.get('ETag') ?? undefined };
      });
    },

    fetchBytes(path) {
      return sendRequest(path, {}, async (response) => new Uint8Array(await response.arrayBuffer()));
    },
  };
}
