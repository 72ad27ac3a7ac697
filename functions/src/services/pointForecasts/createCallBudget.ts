import { DAY_MS } from '@favonio/domain';
import pLimit from 'p-limit';

import type { ServiceContext } from '../../BackendDependencies';
import { createCallCountRepository } from '../../repositories/createCallCountRepository';
import { ServiceError } from '../ServiceError';

const MAX_PENDING_RESERVATION_COUNT = 30;

/** Limits the provider calls of each UTC day. */
export function createCallBudget({ clock, firestore }: ServiceContext, dailyCallBudget: number) {
  const repository = createCallCountRepository(firestore);
  // Concurrent transactions on one document abort each other.
  const runInSequence = pLimit(1);

  async function reserveCalls(callCount: number): Promise<void> {
    if (runInSequence.pendingCount >= MAX_PENDING_RESERVATION_COUNT) {
      throw new ServiceError('rateLimited', `${MAX_PENDING_RESERVATION_COUNT} provider requests are already pending`);
    }
    const reservation = { dayIndex: Math.floor(clock.getNowMs() / DAY_MS), callCount, maxCallCount: dailyCallBudget };
    const isReserved = await runInSequence(() => repository.reserveCalls(reservation));
    if (!isReserved) {
      throw new ServiceError('rateLimited', `dailyCallBudget of ${dailyCallBudget} provider calls is exhausted`);
    }
  }

  return {
    /** A failed request is not counted, or the retries during an outage would use up the rest of the day. */
    async runWithinBudget<Result>(callCount: number, sendRequest: () => Promise<Result>): Promise<Result> {
      await reserveCalls(callCount);
      try {
        return await sendRequest();
      } catch (error) {
        await runInSequence(() => repository.releaseCalls(callCount));
        throw error;
      }
    },
  };
}
