import { useEffect, useEffectEvent } from 'react';

import { getSessionMemberId, useMemberRecord } from '../models/Member/Member';
import { RefusedRequestError } from '../services/RefusedRequestError';
import { useServices } from '../services/ServicesContext';
import { endSession, suspendSession } from './sessionLifecycle';

/** Ends the session when Firebase Auth or the security rules no longer accept it. */
export function useSessionMonitor(onRevoked: () => void): void {
  const services = useServices();
  const isRecordRefused = useMemberRecord().error instanceof RefusedRequestError;
  const reportRevocation = useEffectEvent(onRevoked);

  useEffect(() => {
    if (getSessionMemberId() === null) {
      // Completes a sign-out during which the app was killed.
      void suspendSession(services);
    }
    return services.repositories.account.subscribeToAuthSubject((authSubject) => {
      const memberId = getSessionMemberId();
      if (memberId !== null && authSubject !== memberId) {
        // Firebase Auth also drops its user after a server error at start-up, which must not discard queued changes.
        void suspendSession(services);
        reportRevocation();
      }
    });
  }, [services]);

  useEffect(() => {
    if (isRecordRefused) {
      void endSession(services);
      reportRevocation();
    }
  }, [services, isRecordRefused]);
}
