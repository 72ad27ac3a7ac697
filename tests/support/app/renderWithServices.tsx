import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ElementType, ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { linking } from '@/app/navigation/linking';
import { restoreStoredState } from '@/core/flows/restoreStoredState';
import { useRefreshTriggers } from '@/core/flows/useRefreshTriggers';
import type { AppServices } from '@/core/services/AppServices';

import { flushUpdates } from './advanceTime';

const SUBJECT_ROUTE_NAME = 'Subject';
const Stack = createNativeStackNavigator();

/** Accepts a screen with any route type. */
type ScreenComponent = Exclude<ElementType, string>;

function EmptyScreen() {
  return null;
}

function RefreshTriggers() {
  useRefreshTriggers();
  return null;
}

/**
 * Starts the app with one real screen pushed above "Tabs", and waits for its first requests. Every other route is
 * empty: assert navigation with `getCurrentRoute()`.
 */
export async function renderScreen(component: ScreenComponent, services: AppServices, params?: object) {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  await restoreStoredState(services);
  render(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Tabs' }, { name: SUBJECT_ROUTE_NAME, params }] }}
      >
        <BottomSheetModalProvider>
          <RefreshTriggers />
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={SUBJECT_ROUTE_NAME} component={component} />
            {Object.keys(linking.config?.screens ?? {}).map((routeName) => (
              <Stack.Screen key={routeName} name={routeName} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();
  return { getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

/** renderScreen for a component that is not a screen. */
export function renderWithServices(element: ReactElement, services: AppServices) {
  const ElementScreen = () => element;
  return renderScreen(ElementScreen, services);
}
