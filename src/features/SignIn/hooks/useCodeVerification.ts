import type { SignInResult } from '@favonio/domain';
import { useRef } from 'react';

import { startSession } from '@/core/flows/sessionLifecycle';
import { useServices } from '@/core/services/ServicesContext';

import { useSignInRequest } from './useSignInRequest';

/** Verifies a code of one challenge and starts the session. */
export function useCodeVerification(challengeId: string) {
  const services = useServices();
  // A code is valid once, so a retry after a failed token exchange must reuse the token.
  const verifiedResultRef = useRef<SignInResult>(null);

  return useSignInRequest(async (code: string) => {
    const { account } = services.repositories;
    const result = verifiedResultRef.current ?? (await account.verifySignInCode({ challengeId, code }));
    if (result.status === 'verified') {
      verifiedResultRef.current = result;
      await startSession(services, result.member, result.customToken);
    }
    return result;
  });
}
