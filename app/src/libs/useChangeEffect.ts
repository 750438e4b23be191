import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` when a loaded value is replaced by another. Undefined stands for not loaded. */
export function useChangeEffect<Value>(
  value: Value | undefined,
  onChange: (value: Value) => void,
): void {
  const previousValue = useRef(value);
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    const wasLoaded = previousValue.current !== undefined;
    if (wasLoaded && value !== undefined && value !== previousValue.current) {
      notifyChange(value);
    }
    previousValue.current = value;
  }, [value]);
}
