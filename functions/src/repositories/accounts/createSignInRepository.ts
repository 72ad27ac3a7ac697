import { epochMsSchema, signInRequestSchema } from '@favonio/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

const storedChallengeSchema = signInRequestSchema.extend({
  expiresAtMs: epochMsSchema,
  remainingAttemptCount: z.int(),
  /** Both are null until a code is issued, and stay null for an unknown member number. */
  memberId: z.string().nullable(),
  codeHmac: z.string().nullable(),
});
export type StoredChallenge = z.infer<typeof storedChallengeSchema>;

const loggedRequestSchema = z.object({ timeMs: epochMsSchema, addressHmac: z.string() });
export type LoggedRequest = z.infer<typeof loggedRequestSchema>;

const requestLogSchema = z.array(loggedRequestSchema).optional();

/** The requests for one member number, and those from one client address. */
export type RequestLogs = Record<'member' | 'address', LoggedRequest[]>;

/** Each document has an `expiresAt` timestamp for Firestore's TTL policy. */
export function createSignInRepository(firestore: Firestore) {
  const challenges = firestore.collection('signInChallenges');
  const rateLimits = firestore.collection('signInRateLimits');

  return {
    async createChallenge(challengeId: string, challenge: StoredChallenge): Promise<void> {
      const expiresAt = Timestamp.fromMillis(challenge.expiresAtMs);
      await challenges.doc(challengeId).create({ ...challenge, expiresAt });
    },

    async findChallenge(challengeId: string): Promise<StoredChallenge | null> {
      const snapshot = await challenges.doc(challengeId).get();
      return snapshot.exists ? storedChallengeSchema.parse(snapshot.data()) : null;
    },

    /** Atomic. Resolves with the updated challenge, or with null if it is unknown or `getChanges` returns null. */
    updateChallenge(
      challengeId: string,
      getChanges: (challenge: StoredChallenge) => Partial<StoredChallenge> | null,
    ): Promise<StoredChallenge | null> {
      return firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(challenges.doc(challengeId));
        if (!snapshot.exists) {
          return null;
        }
        const challenge = storedChallengeSchema.parse(snapshot.data());
        const changes = getChanges(challenge);
        if (changes === null) {
          return null;
        }
        transaction.update(snapshot.ref, changes);
        return { ...challenge, ...changes };
      });
    },

    /** Atomic. If `getNextLogs` throws, both logs are unchanged. */
    updateRequestLogs(
      logIds: Record<keyof RequestLogs, string>,
      expiresAtMs: number,
      getNextLogs: (logs: RequestLogs) => RequestLogs,
    ): Promise<void> {
      const memberLog = rateLimits.doc(logIds.member);
      const addressLog = rateLimits.doc(logIds.address);
      const expiresAt = Timestamp.fromMillis(expiresAtMs);
      return firestore.runTransaction(async (transaction) => {
        const snapshots = await transaction.getAll(memberLog, addressLog);
        const [member = [], address = []] = snapshots.map((snapshot) =>
          requestLogSchema.parse(snapshot.get('requests')),
        );
        const nextLogs = getNextLogs({ member, address });
        transaction.set(memberLog, { requests: nextLogs.member, expiresAt });
        transaction.set(addressLog, { requests: nextLogs.address, expiresAt });
      });
    },
  };
}
