import type { PushMessage, PushService } from '@/core/services/PushService';
import { createListenerSet } from '@/utils/createListenerSet';

export class FakePushService implements PushService {
  private readonly messages = createListenerSet<PushMessage>();
  isRegistered = false;

  onMessage = this.messages.addListener;
  deliverMessage = this.messages.notifyListeners;

  async register(): Promise<void> {
    this.isRegistered = true;
  }
}
