import type { Unsubscribe } from '@/utils/createListenerSet';

export interface PushMessage {
  type: 'siteClosed' | 'noticeAdded';
  siteId: string;
  siteName: string;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
