import { z } from 'zod';

import { languageSchema } from '../common';
import { memberNoSchema, memberSchema } from './member';

export const SIGN_IN_LIMITS = {
  codeLength: 8,
  codeLifetimeMinutes: 10,
  maxAttemptCount: 5,
  maxHourlyRequestsPerMemberAndAddress: 5,
  maxDailyRequestsPerMember: 20,
  /** Admits a whole club behind one router, and stops one client from mailing the whole register. */
  maxDailyRequestsPerAddress: 300,
} as const;

/** The card prints the member number in groups, and pasted text often carries spaces. */
const textWithoutSpacesSchema = z.string().overwrite((text) => text.replace(/\s/g, ''));

export const signInRequestSchema = z.object({
  memberNo: textWithoutSpacesSchema.toUpperCase().pipe(memberNoSchema),
  /** The language of the mail. */
  language: languageSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInChallengeSchema = z.object({ challengeId: z.uuid() });
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

export const signInAttemptSchema = signInChallengeSchema.extend({
  code: textWithoutSpacesSchema.length(SIGN_IN_LIMITS.codeLength).regex(/^\d+$/),
});
export type SignInAttempt = z.infer<typeof signInAttemptSchema>;

export const signInResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('verified'), customToken: z.string(), member: memberSchema }),
  z.object({ status: z.literal('wrongCode'), remainingAttemptCount: z.int().positive() }),
  /** The challenge is unknown, used, too old or has no attempts left. */
  z.object({ status: z.literal('expired') }),
]);
export type SignInResult = z.infer<typeof signInResultSchema>;
