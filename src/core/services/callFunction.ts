import { FirebaseError } from 'firebase/app';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';

import { RefusedRequestError, type RefusalReason } from './RefusedRequestError';
import { ConnectionError } from './requestErrors';
import { runWithTimeout } from './requestTimeout';

/** The Functions SDK reports a network failure as `internal`. The backend reports its own failures as `unknown`. */
const CONNECTION_ERROR_CODES = ['functions/internal', 'functions/deadline-exceeded'];

const REFUSAL_REASON_BY_CODE: Partial<Record<string, RefusalReason>> = {
  'functions/unauthenticated': 'unauthenticated',
  'functions/permission-denied': 'permissionDenied',
  'functions/invalid-argument': 'invalidRequest',
  'functions/not-found': 'notFound',
  'functions/resource-exhausted': 'rateLimited',
};

function convertCallError(error: unknown, functionName: string): unknown {
  if (!(error instanceof FirebaseError)) {
    return error;
  }
  if (CONNECTION_ERROR_CODES.includes(error.code)) {
    return new ConnectionError(`The callable ${functionName} was not reached`, { cause: error });
  }
  const reason = REFUSAL_REASON_BY_CODE[error.code];
  return reason ? new RefusedRequestError(reason, { cause: error }) : error;
}

/** Calls a callable under the request timeout. Expected failures are a ConnectionError or a RefusedRequestError. */
export async function callFunction<Output>(
  functions: Functions,
  functionName: string,
  input: unknown,
  outputSchema: z.ZodType<Output>,
): Promise<Output> {
  try {
    const { data } = await runWithTimeout(() => httpsCallable(functions, functionName)(input));
    return outputSchema.parse(data);
  } catch (error) {
    throw convertCallError(error, functionName);
  }
}
