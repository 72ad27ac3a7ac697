import { useEffect, useEffectEvent, useState } from 'react';

/** Follows `value` with at most one change every `intervalMs`. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const applyLatestValue = useEffectEvent(() => setThrottledValue(value));
  const isOutdated = value !== throttledValue;

  useEffect(() => {
    if (!isOutdated) {
      return undefined;
    }
    const timer = setInterval(() => applyLatestValue(), intervalMs);
    return () => clearInterval(timer);
  }, [isOutdated, intervalMs]);

  return throttledValue;
}
