import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/app/App';
import type { AppServices } from '@/core/services/AppServices';

const STACK_ID_KEY = 'devStackId';

/** The emulators start empty on each run, so copies and sessions from an earlier run no longer match them. */
async function clearStorageOfEarlierRun(): Promise<void> {
  const stackId = process.env.EXPO_PUBLIC_STACK_ID ?? '';
  if ((await AsyncStorage.getItem(STACK_ID_KEY)) !== stackId) {
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
    await AsyncStorage.setItem(STACK_ID_KEY, stackId);
  }
}

export function registerDevApp(createServices: () => AppServices): void {
  const servicesPromise = clearStorageOfEarlierRun().then(createServices);

  function DevApp() {
    return <App services={use(servicesPromise)} />;
  }

  registerRootComponent(() => (
    <Suspense>
      <DevApp />
    </Suspense>
  ));
}
