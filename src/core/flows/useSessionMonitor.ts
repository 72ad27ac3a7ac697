import { useEffect, useEffectEvent } from 'react';

import { getSessionMemberId, useMemberRecord } from '../models/Member/Member';
import { RefusedRequestError } from '../services/RefusedRequestError';
import { useServices } from '../services/ServicesContext';
import { endSession } from './sessionLifecycle';

/** Ends the session when Firebase Auth or the security rules no longer accept it. */
export function useSessionMonitor(onRevoked: () => void): void {
  const services = useServices();
  const isRecordRefused = useMemberRecord().error instanceof RefusedRequestError;

  const handleRevocation = useEffectEvent(() => {
    void endSession(services);
    onRevoked();
  });

  useEffect(() => {
    if (getSessionMemberId() === null) {
      // Completes a sign-out during which the app was killed.
      void endSession(services);
    }
    return services.repositories.account.subscribeToAuthSubject((authSubject) => {
      const memberId = getSessionMemberId();
      if (memberId !== null && authSubject !== memberId) {
        handleRevocation();
      }
    });
  }, [services]);

  useEffect(() => {
    if (isRecordRefused) {
      handleRevocation();
    }
  }, [isRecordRefused]);
}
