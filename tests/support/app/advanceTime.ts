import { act } from '@testing-library/react-native';

import type { TestServices } from './createTestServices';

/** A response can mount a component that sends the next request. This bounds the length of such a chain. */
const MAX_DEPENDENT_REQUEST_COUNT = 4;

/** Lets fake requests resolve and React render their results. */
export async function flushUpdates(): Promise<void> {
  for (let roundIndex = 0; roundIndex < MAX_DEPENDENT_REQUEST_COUNT; roundIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Advances both clocks and the timers. */
export async function advanceTime(services: TestServices, durationMs: number): Promise<void> {
  services.serverClock.advanceTime(durationMs);
  services.deviceClock.advanceTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}
