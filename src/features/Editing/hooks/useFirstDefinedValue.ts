import { useState } from 'react';

/** Returns undefined until `value` is defined, and from then on that first value. */
export function useFirstDefinedValue<Value extends object>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) {
    setFirstValue(value);
  }
  return firstValue ?? value;
}
