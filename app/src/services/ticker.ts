import memoize from 'lodash/memoize';

type Subscribe = (onTick: () => void) => () => void;

function createTickSubscriber(intervalMs: number): Subscribe {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval>;

  return onTick => {
    if (listeners.size === 0) {
      timer = setInterval(() => listeners.forEach(listener => listener()), intervalMs);
    }
    listeners.add(onTick);

    return () => {
      listeners.delete(onTick);
      if (listeners.size === 0) {
        clearInterval(timer);
      }
    };
  };
}

/** All subscribers to one interval share a timer, so that a list's rows do not start one each. */
export const getTickSubscriber: (intervalMs: number) => Subscribe = memoize(createTickSubscriber);
