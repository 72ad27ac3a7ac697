import { act, render } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { flushUpdates } from '@tests/support/app/advanceTime';
import type { TestServices } from '@tests/support/app/createTestServices';

import { App } from '../App';

/** Starts the whole app, from `deepLink` if there is one. */
export async function renderApp(services: TestServices, deepLink: string | null = null): Promise<void> {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(deepLink);
  render(<App services={services} />);
  await flushUpdates();
  await flushUpdates();
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status)));
  await flushUpdates();
}
