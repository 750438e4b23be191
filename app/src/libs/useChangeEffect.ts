import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` when a loaded value is replaced by another. Undefined stands for not loaded. */
export function useChangeEffect(value: unknown, onChange: () => void): void {
  const previousValue = useRef(value);
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    const wasLoaded = previousValue.current !== undefined;
    if (wasLoaded && value !== undefined && value !== previousValue.current) {
      notifyChange();
    }
    previousValue.current = value;
  }, [value]);
}
