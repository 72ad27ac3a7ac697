import { useState } from 'react';

import { useLanguage } from '@/core/models/Language/Language';
import { useServices } from '@/core/services/ServicesContext';

import { useSignInRequest } from './useSignInRequest';

interface Challenge {
  challengeId: string;
  memberNo: string;
  isResent: boolean;
}

/** Requests codes. The current challenge stays usable when a further request fails. */
export function useSignInChallenge() {
  const { repositories } = useServices();
  const language = useLanguage();
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const { state, sendRequest, resetRequest } = useSignInRequest((memberNo: string) =>
    repositories.account.requestSignInCode({ memberNo, language }),
  );

  function requestCode(memberNo: string) {
    sendRequest(memberNo, {
      onSuccess: ({ challengeId }) => setChallenge({ challengeId, memberNo, isResent: challenge !== null }),
    });
  }

  function discardChallenge() {
    resetRequest();
    setChallenge(null);
  }

  return { challenge, requestState: state, requestCode, discardChallenge };
}
