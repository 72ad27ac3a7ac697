import type { Unsubscribe } from '@/utils/createListenerSet';

export interface NetworkService {
  isOnline: () => boolean;
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}
