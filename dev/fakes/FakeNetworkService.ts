import type { NetworkService } from '@/core/services/NetworkService';
import { ConnectionError } from '@/core/services/requestErrors';
import { createListenerSet } from '@/utils/createListenerSet';

export class FakeNetworkService implements NetworkService {
  private readonly changes = createListenerSet();
  private hasConnection = true;

  isOnline = () => this.hasConnection;
  subscribeToChanges = this.changes.addListener;

  setOnline(isOnline: boolean): void {
    this.hasConnection = isOnline;
    this.changes.notifyListeners();
  }

  /** Lets other fakes fail as their real counterparts do. */
  throwIfOffline(): void {
    if (!this.hasConnection) {
      throw new ConnectionError('FakeNetworkService is offline');
    }
  }
}
