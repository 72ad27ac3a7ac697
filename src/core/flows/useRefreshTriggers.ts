import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { useServices } from '../services/ServicesContext';

/** Refreshes visible data when the connection returns, and when a clock correction invalidates the sync times. */
export function useRefreshTriggers(): void {
  const { cache, clock } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(
    () => clock.subscribeToCorrections(() => void cache.queryClient.invalidateQueries({}, { cancelRefetch: false })),
    [cache, clock],
  );
}
