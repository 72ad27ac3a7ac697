import {
  signInChallengeSchema,
  signInResultSchema,
  type SignInAttempt,
  type SignInChallenge,
  type SignInRequest,
  type SignInResult,
} from '@favonio/domain';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { z } from 'zod';

import type { FirebaseClients } from '@/core/config/createFirebaseClients';
import { callFunction } from '@/core/services/callFunction';
import { runWithTimeout } from '@/core/services/requestTimeout';
import type { Unsubscribe } from '@/utils/createListenerSet';

export interface AccountRepository {
  requestSignInCode(request: SignInRequest): Promise<SignInChallenge>;
  verifySignInCode(attempt: SignInAttempt): Promise<SignInResult>;
  signInWithToken(customToken: string): Promise<void>;
  /** `listener` is first called once Firebase Auth has restored its user, which can wait for the network. */
  subscribeToAuthSubject(listener: (authSubject: string | null) => void): Unsubscribe;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccountRepository({ auth, functions }: FirebaseClients): AccountRepository {
  return {
    requestSignInCode: (request) => callFunction(functions, 'requestSignInCode', request, signInChallengeSchema),
    verifySignInCode: (attempt) => callFunction(functions, 'verifySignInCode', attempt, signInResultSchema),
    async signInWithToken(customToken) {
      await runWithTimeout(() => signInWithCustomToken(auth, customToken));
    },
    subscribeToAuthSubject: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    signOut: () => signOut(auth),
    async deleteAccount() {
      await callFunction(functions, 'deleteAccount', null, z.null());
    },
  };
}
