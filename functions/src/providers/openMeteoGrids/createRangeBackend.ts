import { setTimeout as waitFor } from 'node:timers/promises';

import type { OmFileReaderBackend } from '@openmeteo/file-reader';
import pLimit from 'p-limit';

import type { HttpClient } from '../createHttpClient';
import { ProviderError } from '../ProviderError';

const MAX_CONCURRENT_REQUEST_COUNT = 24;
const RETRY_DELAYS_MS = [100, 400];

function isClientError(error: unknown): boolean {
  return error instanceof ProviderError && error.httpStatus !== undefined && error.httpStatus < 500;
}

async function retryRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (isClientError(error)) {
        throw error;
      }
      await waitFor(delayMs);
    }
  }
  return sendRequest();
}

/**
 * Reads one file by HTTP range. It replaces the reader's OmHttpBackend, which calls the global fetch and leaves a timer
 * running after each request.
 */
export function createRangeBackend(http: HttpClient, url: string): OmFileReaderBackend {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);

  async function fetchFileSize(): Promise<number> {
    const response = await http.fetchResponse(url, { headers: { Range: 'bytes=0-0' } });
    await response.body?.cancel();
    const contentRange = response.headers.get('Content-Range');
    const sizeBytes = Number(contentRange?.split('/')[1]);
    if (!Number.isInteger(sizeBytes)) {
      throw new ProviderError(`GET ${url} returned Content-Range ${contentRange}, expected "bytes 0-0/<size>"`);
    }
    return sizeBytes;
  }

  async function fetchRange(offset: number, sizeBytes: number): Promise<Uint8Array> {
    const range = `bytes=${offset}-${offset + sizeBytes - 1}`;
    const { body } = await http.fetchBytes(url, { headers: { Range: range } });
    if (body.length !== sizeBytes) {
      throw new ProviderError(`GET ${url} returned ${body.length} bytes for ${range}, expected ${sizeBytes}`);
    }
    return body;
  }

  return {
    count: () => retryRequest(fetchFileSize),
    getBytes: (offset, sizeBytes) => limitConcurrency(() => retryRequest(() => fetchRange(offset, sizeBytes))),
    close: async () => {},
  };
}
