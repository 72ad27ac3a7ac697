import { SECOND_MS } from '@favonio/domain';
import { useMutation } from '@tanstack/react-query';

import { runWithTimeout } from '../services/requestTimeout';
import { useServices } from '../services/ServicesContext';
import { OfflineWriteError } from './OfflineWriteError';

/** Shorter than the request timeout, because the user is waiting for the result. */
const WRITE_TIMEOUT_MS = 20 * SECOND_MS;

/** A write that is never queued: it fails at once without a connection. */
export function useOnlineMutation<Variables = void, Result = void>(
  sendWrite: (variables: Variables) => Promise<Result>,
) {
  const { network } = useServices();
  return useMutation({
    networkMode: 'always',
    mutationFn: async (variables: Variables) => {
      if (!network.isOnline()) {
        throw new OfflineWriteError();
      }
      return runWithTimeout(() => sendWrite(variables), WRITE_TIMEOUT_MS);
    },
  });
}
