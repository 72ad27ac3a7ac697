import { DAY_MS } from '@favonio/domain';
import pLimit from 'p-limit';

import type { ServiceContext } from '../../BackendDependencies';
import { createCallCountRepository } from '../../repositories/createCallCountRepository';
import { ServiceError } from '../ServiceError';

const MAX_PENDING_RESERVATION_COUNT = 30;

export interface CallBudget {
  /** Rejects with a `rateLimited` ServiceError if the calls do not fit into the budget. */
  reserveCalls(callCount: number): Promise<void>;
}

/** Limits the provider calls of each UTC day, the period of the provider's own quota. */
export function createCallBudget({ clock, firestore }: ServiceContext, dailyCallBudget: number): CallBudget {
  const repository = createCallCountRepository(firestore);
  // Concurrent transactions on one document abort each other.
  const runInSequence = pLimit(1);

  return {
    async reserveCalls(callCount) {
      if (runInSequence.pendingCount >= MAX_PENDING_RESERVATION_COUNT) {
        throw new ServiceError('rateLimited', `${MAX_PENDING_RESERVATION_COUNT} provider requests are already pending`);
      }
      const dayIndex = Math.floor(clock.getNowMs() / DAY_MS);
      const reservation = { dayIndex, callCount, maxCallCount: dailyCallBudget };
      const isReserved = await runInSequence(() => repository.reserveCalls(reservation));
      if (!isReserved) {
        throw new ServiceError('rateLimited', `dailyCallBudget of ${dailyCallBudget} provider calls is exhausted`);
      }
    },
  };
}
