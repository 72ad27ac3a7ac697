import { hash } from 'node:crypto';

import type { Response } from 'express';

const ONE_YEAR_SECONDS = 365 * 24 * 60 * 60;

interface SerialisedPayload {
  body: string;
  etag: string;
}

/** Services return the same object while it is cached, so each payload is serialised and hashed once. */
const serialisedPayloads = new WeakMap<object, SerialisedPayload>();

function serialisePayload(payload: object): SerialisedPayload {
  const cached = serialisedPayloads.get(payload);
  if (cached) {
    return cached;
  }
  const body = JSON.stringify(payload);
  const serialised = { body, etag: `W/"${hash('sha1', body, 'base64url')}"` };
  serialisedPayloads.set(payload, serialised);
  return serialised;
}

/**
 * Sends JSON with an ETag, or 304. `no-cache` forces revalidation, because a response replayed by an HTTP cache would
 * carry an old X-Server-Time.
 */
export function sendJson(response: Response, payload: object): void {
  const { body, etag } = serialisePayload(payload);
  response.set({ ETag: etag, 'Cache-Control': 'no-cache' });
  // Express's `request.fresh` is false under `Cache-Control: no-cache`, which fetch adds to conditional requests.
  if (response.req.get('If-None-Match') === etag) {
    response.status(304).end();
    return;
  }
  response.type('json').send(body);
}

/** Sends content whose address includes its version. */
export function sendImmutable(response: Response, body: Uint8Array | string, contentType: string): void {
  response.set('Cache-Control', `public, max-age=${ONE_YEAR_SECONDS}, immutable`).type(contentType).send(body);
}
