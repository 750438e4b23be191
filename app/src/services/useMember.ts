import type { Member } from '@punnet/domain/members';

import { useDeviceValue, useRuntime } from './runtime';

/** Null for a guest. */
export function useMember(): Member | null {
  return useDeviceValue(useRuntime().session)?.member ?? null;
}
