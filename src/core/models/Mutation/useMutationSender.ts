import { SECOND_MS, type Mutation } from '@favonio/domain';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/core/services/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { useSessionMemberId } from '../Member/Member';
import { useMutationQueue } from './mutationQueue';
import { sendMutation } from './sendMutation';

const RETRY_DELAY_MS = 15 * SECOND_MS;

function isSendable({ isRefused, memberId }: Mutation, sessionMemberId: string | null): boolean {
  return !isRefused && (memberId === null || memberId === sessionMemberId);
}

/** Sends the queued mutations one at a time while the app is online and in the foreground. Mount it once. */
export function useMutationSender(onRefused: (mutation: Mutation) => void): void {
  const services = useServices();
  const memberId = useSessionMemberId();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const nextMutation = useMutationQueue(({ mutations }) => mutations.find((queued) => isSendable(queued, memberId)));
  const reportRefusal = useEffectEvent(onRefused);

  useEffect(() => {
    if (!nextMutation || !isOnline || !isVisible) {
      return undefined;
    }
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendWithRetry(mutation: Mutation): Promise<void> {
      const result = await sendMutation(services, mutation);
      if (result === 'refused') {
        reportRefusal(mutation);
      } else if (result === 'retryable' && isActive) {
        retryTimer = setTimeout(() => void sendWithRetry(mutation), RETRY_DELAY_MS);
      }
    }

    void sendWithRetry(nextMutation);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [services, nextMutation, isOnline, isVisible]);
}
