import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import {
  DAY_MS,
  MINUTE_MS,
  SIGN_IN_LIMITS,
  type SignInAttempt,
  type SignInChallenge,
  type SignInRequest,
  type SignInResult,
} from '@favonio/domain';

import { createAccountRepository } from '../../repositories/accounts/createAccountRepository';
import { createSignInRepository, type StoredChallenge } from '../../repositories/accounts/createSignInRepository';
import type { AccountContext } from './AccountContext';
import { appendSignInRequest } from './appendSignInRequest';
import { createSignInMail } from './createSignInMail';
import { createSession } from './sessions';

const { codeLength, codeLifetimeMinutes, maxAttemptCount } = SIGN_IN_LIMITS;

function generateCode(): string {
  return String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
}

export function createSignInService(context: AccountContext) {
  const { accounts, clock, firestore } = context;
  const accountRepository = createAccountRepository(firestore);
  const signInRepository = createSignInRepository(firestore);

  function calculateHmac(...parts: string[]): string {
    return createHmac('sha256', accounts.getSignInSecret()).update(parts.join('\n')).digest('hex');
  }

  function isChallengeOpen(challenge: StoredChallenge): boolean {
    return challenge.remainingAttemptCount > 0 && clock.getNowMs() < challenge.expiresAtMs;
  }

  function matchesCode({ codeHmac }: StoredChallenge, { challengeId, code }: SignInAttempt): boolean {
    const attemptHmac = calculateHmac('code', challengeId, code);
    return codeHmac !== null && timingSafeEqual(Buffer.from(codeHmac), Buffer.from(attemptHmac));
  }

  /** Never looks the member up, so neither the response nor its duration reveals whether `memberNo` exists. */
  async function createChallenge(request: SignInRequest, clientAddress: string): Promise<SignInChallenge> {
    const nowMs = clock.getNowMs();
    const logIds = {
      member: calculateHmac('memberNo', request.memberNo),
      address: calculateHmac('address', clientAddress),
    };
    await signInRepository.updateRequestLogs(logIds, nowMs + DAY_MS, (logs) =>
      appendSignInRequest(logs, { timeMs: nowMs, addressHmac: logIds.address }),
    );
    const challengeId = randomUUID();
    await signInRepository.createChallenge(challengeId, {
      ...request,
      expiresAtMs: nowMs + codeLifetimeMinutes * MINUTE_MS,
      remainingAttemptCount: maxAttemptCount,
      memberId: null,
      codeHmac: null,
    });
    return { challengeId };
  }

  /** Issues and mails the code of a challenge. A repeated call does nothing, since a trigger can fire twice. */
  async function sendCode(challengeId: string): Promise<void> {
    const challenge = await signInRepository.findChallenge(challengeId);
    const member = challenge && (await accountRepository.findMemberByNumber(challenge.memberNo));
    if (!member) {
      return;
    }
    const emailAddress = await accountRepository.findEmailAddress(member.id);
    if (emailAddress === null) {
      throw new Error(`memberContacts/${member.id} has no valid email`);
    }
    const code = generateCode();
    const changes = { memberId: member.id, codeHmac: calculateHmac('code', challengeId, code) };
    const issued = await signInRepository.updateChallenge(challengeId, (current) =>
      current.codeHmac === null && isChallengeOpen(current) ? changes : null,
    );
    if (issued) {
      await accounts.sendMail(createSignInMail(emailAddress, code, issued.language));
    }
  }

  async function verifyCode(attempt: SignInAttempt): Promise<SignInResult> {
    const challenge = await signInRepository.updateChallenge(attempt.challengeId, (current) => {
      if (!isChallengeOpen(current)) {
        return null;
      }
      return { remainingAttemptCount: matchesCode(current, attempt) ? 0 : current.remainingAttemptCount - 1 };
    });
    if (challenge?.memberId && matchesCode(challenge, attempt)) {
      return { status: 'verified', ...(await createSession(context, challenge.memberId)) };
    }
    const remainingAttemptCount = challenge?.remainingAttemptCount ?? 0;
    return remainingAttemptCount > 0 ? { status: 'wrongCode', remainingAttemptCount } : { status: 'expired' };
  }

  return { createChallenge, sendCode, verifyCode };
}
