import { SECOND_MS } from '@favonio/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/core/services/ServicesContext';

import { useIsScreenVisible } from './useIsScreenVisible';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

/** A primitive derived from the corrected clock. The component renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(selectValue: (nowMs: number) => Value): Value {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = isVisible ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      const unsubscribe = clock.subscribeToCorrections(onTick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [clock, isVisible],
  );

  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNowMs()));
}

/** The running time, rounded up to the tick interval so that an age is never understated. */
export function useNowMs(): number {
  return useClockValue((nowMs) => Math.ceil(nowMs / TICK_INTERVAL_MS) * TICK_INTERVAL_MS);
}
