import { createContext, type ReactNode, useEffect, useState } from 'react';

import { useRequiredContext } from '../../libs/useRequiredContext';
import { useDeviceValue, useRuntime } from '../../services/runtime';
import { TimerMonitor } from './TimerMonitor';
import { createTimerStore, type RecipeTimer, type TimerStore } from './timerStore';

const TimerStoreContext = createContext<TimerStore | null>(null);

export function useTimerStore(): TimerStore {
  return useRequiredContext(TimerStoreContext, 'RecipeTimersProvider');
}

export function useRecipeTimers(recipeId: string): RecipeTimer[] {
  return useDeviceValue(useTimerStore()).filter(timer => timer.recipeId === recipeId);
}

/** Sits above the navigator, so that a timer reports its end on any screen. */
export function RecipeTimersProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const [store] = useState(() => createTimerStore(runtime));
  const hasRunningTimer = useDeviceValue(store).some(timer => timer.countdown.status === 'running');

  useEffect(() => void store.load(), [store]);

  return (
    <TimerStoreContext value={store}>
      {children}
      {hasRunningTimer && <TimerMonitor store={store} />}
    </TimerStoreContext>
  );
}
