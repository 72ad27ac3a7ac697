import { useSyncExternalStore } from 'react';

import { useServices } from '@/core/services/ServicesContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribeToChanges, network.isOnline);
}
