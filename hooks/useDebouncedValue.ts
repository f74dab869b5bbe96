import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = 300): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settledValue;
}
