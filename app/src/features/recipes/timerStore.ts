import { SECOND_MS } from '@punnet/domain/calendar';
import { countdownSchema, pauseCountdown, startCountdown } from '@punnet/domain/recipes';
import reject from 'lodash/reject';
import { z } from 'zod';

import type { DeviceValue } from '../../services/device';
import type { Runtime } from '../../services/runtime';
import { createStoredValue } from '../../services/storedValue';

// A timer holds its own text, so that its alert does not depend on the recipe being loaded.
const recipeTimerSchema = z.object({
  recipeId: z.string(),
  stepOrder: z.int(),
  recipeTitle: z.string(),
  label: z.string(),
  countdown: countdownSchema,
});
export type RecipeTimer = z.infer<typeof recipeTimerSchema>;

/** The timers that have been started, at most one for each step. They survive a restart. */
export interface TimerStore extends DeviceValue<RecipeTimer[]> {
  load: () => Promise<void>;
  startTimer: (timer: RecipeTimer) => void;
  pauseTimer: (timer: RecipeTimer) => void;
  removeTimer: (timer: RecipeTimer) => void;
}

export function createTimerStore({ services, serverClock }: Runtime): TimerStore {
  const timers = createStoredValue(services.storage, {
    key: 'recipe-timers',
    version: 1,
    schema: z.array(recipeTimerSchema),
    initialValue: [],
  });

  function getOtherTimers({ recipeId, stepOrder }: RecipeTimer): RecipeTimer[] {
    return reject(timers.get(), { recipeId, stepOrder });
  }

  function updateTimer(timer: RecipeTimer, updateCountdown: typeof startCountdown): void {
    // Whole seconds, as on screen, so that a 7-minute timer does not start at 7:01.
    const now = Math.floor(serverClock.now() / SECOND_MS) * SECOND_MS;
    const countdown = updateCountdown(timer.countdown, now);
    void timers.set([...getOtherTimers(timer), { ...timer, countdown }]);
  }

  return {
    get: timers.get,
    subscribe: timers.subscribe,
    load: timers.load,
    startTimer: timer => updateTimer(timer, startCountdown),
    pauseTimer: timer => updateTimer(timer, pauseCountdown),
    removeTimer: timer => void timers.set(getOtherTimers(timer)),
  };
}
