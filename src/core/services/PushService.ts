import type { Unsubscribe } from '@/utils/createListenerSet';

/** News about one of the member's favourite sites. */
export interface PushMessage {
  type: 'siteClosed' | 'noticeAdded';
  siteId: string;
  siteName: string;
}

export interface PushService {
  /** Starts the delivery of messages. Repeated calls have no further effect. */
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
