import type { AppServices } from '@/core/services/AppServices';

import { renderScreen } from './renderWithServices';

/** Renders a hook inside a screen. The returned function gives its latest result. */
export async function renderHookWithServices<Result>(useResult: () => Result, services: AppServices) {
  const recordResult = jest.fn<void, [Result]>();

  function HookScreen() {
    recordResult(useResult());
    return null;
  }

  await renderScreen(HookScreen, services);
  return function getResult(): Result {
    const { lastCall } = recordResult.mock;
    if (!lastCall) {
      throw new Error('useResult has not rendered');
    }
    return lastCall[0];
  };
}
