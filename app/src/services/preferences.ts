import { z } from 'zod';

import type { StoredValueDefinition } from './storedValue';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  hasFinishedOnboarding: z.boolean(),
  appearance: z.enum(APPEARANCES),
  /** The store that was nearest at the last position fix. The position itself is not stored. */
  nearestStoreId: z.string().optional(),
});

/** Settings of the phone, whoever is signed in. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesDefinition: StoredValueDefinition<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialValue: { hasFinishedOnboarding: false, appearance: 'system' },
};
