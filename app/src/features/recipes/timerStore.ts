import { countdownSchema } from '@punnet/domain/recipes';
import reject from 'lodash/reject';
import { z } from 'zod';

import type { DeviceValue, KeyValueStore } from '../../services/device';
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
  saveTimer: (timer: RecipeTimer) => void;
  removeTimer: (timer: RecipeTimer) => void;
}

export function createTimerStore(storage: KeyValueStore): TimerStore {
  const timers = createStoredValue(storage, {
    key: 'recipe-timers',
    version: 1,
    schema: z.array(recipeTimerSchema),
    initialValue: [],
  });

  function getOtherTimers({ recipeId, stepOrder }: RecipeTimer): RecipeTimer[] {
    return reject(timers.get(), { recipeId, stepOrder });
  }

  return {
    get: timers.get,
    subscribe: timers.subscribe,
    load: timers.load,
    saveTimer: timer => void timers.set([...getOtherTimers(timer), timer]),
    removeTimer: timer => void timers.set(getOtherTimers(timer)),
  };
}
