import { HttpsError, onCall, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import type { SecretParam } from 'firebase-functions/params';
import type { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import { describeError } from '../../describeError';
import type { Logger } from '../../Logger';
import { ServiceError, type ServiceErrorCode } from '../../services/ServiceError';
import { parseRequest } from '../http/parseRequest';

const HTTPS_CODE_BY_SERVICE_CODE: Record<ServiceErrorCode, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  outsideRegion: 'out-of-range',
  rateLimited: 'resource-exhausted',
  unavailable: 'unavailable',
};

export interface CallableSettings<Input> {
  inputSchema: z.ZodType<Input>;
  secrets?: SecretParam[];
}

function convertToHttpsError(error: unknown, logger: Logger): HttpsError {
  if (error instanceof HttpsError) {
    return error;
  }
  if (error instanceof ServiceError) {
    return new HttpsError(HTTPS_CODE_BY_SERVICE_CODE[error.code], error.message);
  }
  logger.error('Callable failed', { cause: describeError(error) });
  // The client SDK reports a network failure as `internal`, so a server failure needs a different code.
  return new HttpsError('unknown', 'Internal server error');
}

/** A callable that anyone may call. It validates its input, and only expected errors reach the client. */
export function createCallable<Input, Output>(
  { logger }: ServiceContext,
  { inputSchema, secrets = [] }: CallableSettings<Input>,
  handleCall: (input: Input, request: CallableRequest<unknown>) => Promise<Output>,
) {
  return onCall({ secrets }, async (request: CallableRequest<unknown>) => {
    try {
      return await handleCall(parseRequest(inputSchema, request.data), request);
    } catch (error) {
      throw convertToHttpsError(error, logger);
    }
  });
}
