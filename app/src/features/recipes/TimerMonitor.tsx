import { SECOND_MS } from '@punnet/domain/calendar';
import { createCountdown, getRemainingSeconds } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';

import { useDeviceValue } from '../../services/runtime';
import { useServerTime } from '../../services/useServerTime';
import { TimerAlert } from './TimerAlert';
import type { RecipeTimer, TimerStore } from './timerStore';

const EXTENSION = createCountdown(60);

export function useFinishedTimer(store: TimerStore): RecipeTimer | undefined {
  const now = useServerTime(SECOND_MS);
  return useDeviceValue(store).find(({ countdown }) => getRemainingSeconds(countdown, now) === 0);
}

/** Watches the clock, and shows the alerts of finished timers one at a time. */
export function TimerMonitor({ store }: { store: TimerStore }): ReactNode {
  const timer = useFinishedTimer(store);

  if (!timer) {
    return null;
  }
  return (
    <TimerAlert
      key={`${timer.recipeId}/${timer.stepOrder}`}
      timer={timer}
      onExtend={() => store.startTimer({ ...timer, countdown: EXTENSION })}
      onDismiss={() => store.removeTimer(timer)}
    />
  );
}
