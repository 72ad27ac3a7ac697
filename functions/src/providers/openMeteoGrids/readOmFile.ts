import type { OmFileReader } from '@openmeteo/file-reader';

import type { HttpClient } from '../createHttpClient';
import { createLazyLoader } from '../createLazyLoader';
import { ProviderError } from '../ProviderError';
import { createBlockCache } from './createBlockCache';
import { createRangeBackend } from './createRangeBackend';

/** Initialises once, because concurrent first reads would each create a WASM heap. */
export const loadOmLibrary = createLazyLoader(async () => {
  const library = await import('@openmeteo/file-reader');
  await library.initWasm();
  return library;
});

/** Passes the file's root to `readRoot` and then disposes it, because the WASM heap cannot grow. */
export async function readOmFile<Result>(
  http: HttpClient,
  url: string,
  readRoot: (root: OmFileReader) => Promise<Result>,
): Promise<Result> {
  const library = await loadOmLibrary();
  const backend = library.BlockCacheBackend.withBigIntKeys(createRangeBackend(http, url), createBlockCache(), 0n);
  const root = new library.OmFileReader(backend);
  try {
    return await readRoot(await root.initialize());
  } catch (cause) {
    throw cause instanceof ProviderError ? cause : new ProviderError(`Decoding ${url} failed`, { cause });
  } finally {
    root.dispose();
  }
}
