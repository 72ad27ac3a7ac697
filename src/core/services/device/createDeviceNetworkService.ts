import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { createListenerSet } from '@/utils/createListenerSet';

import type { NetworkService } from '../NetworkService';

export function createDeviceNetworkService(): NetworkService {
  const changes = createListenerSet();
  let isOnline = true;

  function applyNetworkState(state: NetworkState): void {
    isOnline = state.isConnected !== false && state.isInternetReachable !== false;
    changes.notifyListeners();
  }

  function refreshNetworkState(): void {
    getNetworkStateAsync().then(applyNetworkState, (error: unknown) => {
      console.warn('getNetworkStateAsync failed', error);
    });
  }

  addNetworkStateListener(applyNetworkState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', refreshNetworkState);
  refreshNetworkState();

  return { isOnline: () => isOnline, subscribeToChanges: changes.addListener };
}
