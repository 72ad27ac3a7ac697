import type { ErrorRequestHandler } from 'express';

import { describeError } from '../../describeError';
import type { Logger } from '../../Logger';
import { ProviderError } from '../../providers/ProviderError';
import { ServiceError, type ServiceErrorCode } from '../../services/ServiceError';

const STATUS_BY_CODE: Record<ServiceErrorCode, number> = {
  invalidRequest: 400,
  notFound: 404,
  outsideRegion: 422,
  rateLimited: 429,
  unavailable: 503,
};

/** Only a ServiceError's message reaches the client; others can name internal addresses. */
function createErrorResponse(error: unknown) {
  if (error instanceof ServiceError) {
    return { status: STATUS_BY_CODE[error.code], code: error.code, message: error.message };
  }
  if (error instanceof URIError) {
    return { status: 400, code: 'invalidRequest', message: 'The path contains invalid percent-encoding' };
  }
  if (error instanceof ProviderError) {
    return { status: 502, code: 'providerFailed', message: 'The upstream provider request failed' };
  }
  return { status: 500, code: 'internal', message: 'Internal server error' };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message } = createErrorResponse(error);
    if (status >= 500) {
      logger.error('Request failed', { path: request.path, status, cause: describeError(error) });
    }
    response.status(status).set('Cache-Control', 'no-store').json({ code, message });
  };
}
