import { SECOND_MS, type Member } from '@favonio/domain';

import { createAccountRepository } from '../../repositories/accounts/createAccountRepository';
import type { AccountContext } from './AccountContext';

/** The claims of an ID token that identify a session. Times are whole seconds since the Unix epoch. */
interface SessionClaims {
  uid: string;
  auth_time: number;
  /** Never after `auth_time`. A custom token can be exchanged for an hour, and each exchange renews `auth_time`. */
  codeVerifiedAt?: number;
}

/** Reads the system time instead of the backend's Clock, because Firebase Auth stamps tokens with it. */
function getAuthTimeSeconds(): number {
  return Math.floor(Date.now() / SECOND_MS);
}

export async function createSession({ auth, firestore }: AccountContext, memberId: string) {
  const claims = { codeVerifiedAt: getAuthTimeSeconds() };
  const member = await createAccountRepository(firestore).linkAuthSubject(memberId);
  return { member, customToken: await auth.createCustomToken(memberId, claims) };
}

/** Invalidates every token issued so far, including those of the current second. */
export function revokeSessions({ firestore }: AccountContext, memberId: string): Promise<void> {
  return createAccountRepository(firestore).unlinkAuthSubject(memberId, (getAuthTimeSeconds() + 1) * SECOND_MS);
}

/** Applies the conditions of `isMember` in firestore.rules. */
export async function findSessionMember(
  { firestore }: Pick<AccountContext, 'firestore'>,
  claims: SessionClaims,
): Promise<Member | null> {
  const account = await createAccountRepository(firestore).findAccount(claims.uid);
  if (account === null || account.member.authSubject !== claims.uid) {
    return null;
  }
  const signInTimeMs = (claims.codeVerifiedAt ?? claims.auth_time) * SECOND_MS;
  return signInTimeMs >= account.sessionsValidFromMs ? account.member : null;
}
