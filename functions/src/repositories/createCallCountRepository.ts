import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

const counterSchema = z.object({ dayIndex: z.int(), callCount: z.number() });

interface CallReservation {
  /** Days since the Unix epoch. The count restarts when it changes. */
  dayIndex: number;
  callCount: number;
  maxCallCount: number;
}

/** The number of point-forecast calls that all function instances have made in one day. */
export function createCallCountRepository(firestore: Firestore) {
  const document = firestore.doc('providerCallCounts/pointForecasts');

  return {
    /** Returns false, and changes nothing, if the day's total would exceed `maxCallCount`. */
    reserveCalls({ dayIndex, callCount, maxCallCount }: CallReservation): Promise<boolean> {
      return firestore.runTransaction(async (transaction) => {
        const counter = counterSchema.safeParse((await transaction.get(document)).data()).data;
        const totalCallCount = (counter?.dayIndex === dayIndex ? counter.callCount : 0) + callCount;
        if (totalCallCount > maxCallCount) {
          return false;
        }
        transaction.set(document, { dayIndex, callCount: totalCallCount });
        return true;
      });
    },

    async releaseCalls(callCount: number): Promise<void> {
      await document.update({ callCount: FieldValue.increment(-callCount) });
    },
  };
}
