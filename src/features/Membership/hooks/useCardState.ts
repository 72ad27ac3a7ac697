import { isMembershipValid, type Member, type Membership } from '@favonio/domain';
import { useEffect, useEffectEvent } from 'react';

import { useMemberRecord, useMembershipCard } from '@/core/models/Member/Member';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useToday } from '@/hooks/useToday';

/** The card's data, refreshed each time the card comes into view with a connection. */
export function useCardState(member: Member) {
  const today = useToday();
  const record = useMemberRecord();
  const card = useMembershipCard();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();

  const refreshResources = useEffectEvent(() => {
    [record, card].filter((resource) => !resource.isRefreshing).forEach((resource) => void resource.refetch());
  });

  useEffect(() => {
    if (isOnline && isVisible) {
      refreshResources();
    }
  }, [isOnline, isVisible]);

  // The two copies are synced separately. The card is valid only if both say so.
  const decisiveCopy = card.data && isMembershipValid(member, today) ? card : record;
  const membership: Membership = decisiveCopy.data ?? member;
  return { card, membership, syncedAtMs: decisiveCopy.syncedAtMs };
}
