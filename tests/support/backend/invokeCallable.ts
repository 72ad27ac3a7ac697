import { SECOND_MS } from '@favonio/domain';
import express from 'express';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { CallableFunction, Request } from 'firebase-functions/https';

interface CallOptions {
  /** The claims of the caller's verified ID token. `auth_time` defaults to now. Omit for a guest. */
  claims?: Partial<DecodedIdToken> & { uid: string };
  forwardedFor?: string;
}

function createAuthData(claims: NonNullable<CallOptions['claims']>) {
  const nowSeconds = Math.floor(Date.now() / SECOND_MS);
  const times = { auth_time: nowSeconds, iat: nowSeconds, exp: nowSeconds };
  const firebase = { identities: {}, sign_in_provider: 'custom' };
  return { uid: claims.uid, rawToken: '', token: { aud: '', iss: '', sub: claims.uid, firebase, ...times, ...claims } };
}

/** Runs a callable's handler in this process. A failure rejects with an HttpsError. */
export function invokeCallable<Output>(
  callable: CallableFunction<unknown, Output>,
  data: unknown,
  { claims, forwardedFor }: CallOptions = {},
): Output {
  const rawRequest: Request = Object.create(express.request, {
    headers: { value: { 'x-forwarded-for': forwardedFor } },
  });
  return callable.run({ data, auth: claims && createAuthData(claims), rawRequest, acceptsStreaming: false });
}
