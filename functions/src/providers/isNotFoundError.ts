import { ProviderError } from './ProviderError';

const HTTP_NOT_FOUND = 404;

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ProviderError && error.httpStatus === HTTP_NOT_FOUND;
}
