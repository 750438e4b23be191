import { useCallback } from 'react';

import { useServices } from './runtime';
import { useActiveEffect } from './useActiveEffect';

/** Stops the phone from locking while the screen is active. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useActiveEffect(
    useCallback(() => {
      keepAwake.activate();
      return keepAwake.deactivate;
    }, [keepAwake]),
  );
}
