import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppServices } from '@/core/services/AppServices';

import { App } from './App';

export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
