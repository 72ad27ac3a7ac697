import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import type { AppServices } from '@/core/services/AppServices';

import { AppProviders } from './AppProviders';
import { BackgroundSync } from './BackgroundSync';
import { ErrorBoundary } from './ErrorBoundary';
import { linking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { useStartUp } from './useStartUp';

export function App({ services }: { services: AppServices }) {
  const isReady = useStartUp(services);
  const navigationTheme = useNavigationTheme();
  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <ErrorBoundary>
        <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={{ enabled: false }}>
          <BottomSheetModalProvider>
            <BackgroundSync />
            <RootNavigator />
          </BottomSheetModalProvider>
        </NavigationContainer>
      </ErrorBoundary>
    </AppProviders>
  );
}
