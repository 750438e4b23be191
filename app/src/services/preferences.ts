import { z } from 'zod';

import type { StoredValueDefinition } from './storedValue';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  hasFinishedOnboarding: z.boolean(),
  appearance: z.enum(APPEARANCES),
});

/** Settings of the phone, whoever is signed in. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesDefinition: StoredValueDefinition<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialValue: { hasFinishedOnboarding: false, appearance: 'system' },
};
