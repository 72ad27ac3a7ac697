import { SECOND_MS } from '@favonio/domain';

import { ConnectionError } from './requestErrors';

/** A request that is pending for this long counts as offline, although it continues. */
export const SLOW_REQUEST_MS = 8 * SECOND_MS;
export const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/** Rejects with a ConnectionError after `timeoutMs`, and aborts the signal that `sendRequest` received. */
export function runWithTimeout<Result>(
  sendRequest: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ConnectionError(`No response within timeoutMs=${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    sendRequest(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
