import { openAsBlob, statSync } from 'node:fs';
import path from 'node:path';

import { HTTP_NOT_MODIFIED, type FetchFunction } from '@functions/providers/createHttpClient';

import { readRecordedTile } from './readRecordedTile';
import { readRecordingIndex } from './readRecordingIndex';

const TILE_PATH_PATTERN = /^(\d+)\/(\d+)\/(\d+)\.(jpeg|png)$/;
const HTTP_NOT_FOUND = 404;

async function createFileResponse(file: string, requestHeaders: Headers): Promise<Response> {
  const { size, mtimeMs } = statSync(file);
  const headers = { ETag: `"${size}-${Math.round(mtimeMs)}"` };
  if (requestHeaders.get('If-None-Match') === headers.ETag) {
    return new Response(null, { status: HTTP_NOT_MODIFIED, headers });
  }
  // A file-backed blob is streamed from disk.
  return new Response(await openAsBlob(file), { headers: { ...headers, 'Content-Length': String(size) } });
}

async function createTileResponse(tileDirectory: string, tilePath: string): Promise<Response> {
  const [, zoom, x, y, extension] = TILE_PATH_PATTERN.exec(tilePath) ?? [];
  const tile = { zoom: Number(zoom), x: Number(x), y: Number(y) };
  const image = extension ? await readRecordedTile(tileDirectory, tile, extension) : null;
  return image ? new Response(new Uint8Array(image)) : new Response(null, { status: HTTP_NOT_FOUND });
}

/** Answers the addresses in the recordings' index.json from disk, and every other one with HTTP 404. */
export function createReplayFetch(recordingsDirectory: string): FetchFunction {
  const { files, directories } = readRecordingIndex(recordingsDirectory);

  return async (url, init) => {
    const { origin, pathname } = new URL(url);
    const address = origin + pathname;
    const file = files[address];
    if (file) {
      return createFileResponse(path.join(recordingsDirectory, file), new Headers(init?.headers));
    }
    for (const [prefix, directory] of Object.entries(directories)) {
      if (address.startsWith(prefix)) {
        return createTileResponse(path.join(recordingsDirectory, directory), address.slice(prefix.length));
      }
    }
    return new Response(null, { status: HTTP_NOT_FOUND });
  };
}
