import { z } from 'zod';

import type { StoredValueDefinition } from './storedValue';

const preferencesSchema = z.object({
  hasFinishedOnboarding: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
});

/** Settings of the phone, whoever is signed in. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesDefinition: StoredValueDefinition<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialValue: { hasFinishedOnboarding: false, appearance: 'system' },
};
