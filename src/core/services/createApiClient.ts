import { SERVER_TIME_HEADER, type Clock } from '@favonio/domain';

import type { ServerClock } from './createServerClock';
import { ApiError, ConnectionError } from './requestErrors';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './requestTimeout';

const HTTP_NOT_MODIFIED = 304;
/** The hosting platform sends these itself, without our headers. */
const PLATFORM_ERROR_STATUSES = [429, 500, 502, 503, 504];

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
  deviceClock: Clock;
}

function checkResponse(path: string, { ok, status, headers }: Response): void {
  // A captive portal answers with a page of its own.
  if (!headers.has(SERVER_TIME_HEADER) && !PLATFORM_ERROR_STATUSES.includes(status)) {
    throw new ConnectionError(`The response to GET ${path} has no ${SERVER_TIME_HEADER} header`);
  }
  if (!ok && status !== HTTP_NOT_MODIFIED) {
    throw new ApiError(path, status);
  }
}

export function createApiClient({ baseUrl, fetch, clock, deviceClock }: ApiClientOptions): ApiClient {
  function sendRequest<Result>(
    path: string,
    headers: Record<string, string>,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const sentAtMs = deviceClock.getNowMs();
    return runWithTimeout(async (signal) => {
      const throwConnectionError = (cause: unknown): never => {
        throw new ConnectionError(`GET ${path} failed`, { cause });
      };
      const response = await fetch(baseUrl + path, { headers, signal }).catch(throwConnectionError);
      // A suspended app can handle a response hours late, before its timer fires. That server time would set the clock back.
      const elapsedMs = deviceClock.getNowMs() - sentAtMs;
      if (elapsedMs > REQUEST_TIMEOUT_MS) {
        throw new ConnectionError(`The response to GET ${path} was handled after ${elapsedMs} ms`);
      }
      checkResponse(path, response);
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
