import { MINUTE_MS } from '@punnet/domain/calendar';
import type { Coordinates } from '@punnet/domain/stores';
import { useQuery } from '@tanstack/react-query';

import type { LocationPermission } from '../../services/device';
import { useServices } from '../../services/runtime';

const POSITION_STALE_TIME_MS = 5 * MINUTE_MS;

interface PositionState {
  /** Undefined until the system has answered. */
  permission: LocationPermission | undefined;
  position: Coordinates | undefined;
  isLocating: boolean;
  /** Shows the system's permission prompt. Call it only from a user's action. */
  requestPosition: () => Promise<void>;
}

/** The phone's position where already allowed. It is kept in memory only. */
export function usePosition({ enabled = true } = {}): PositionState {
  const { location } = useServices();
  const permissionQuery = useQuery({
    queryKey: ['device', 'location-permission'],
    queryFn: () => location.getPermission(),
  });
  const canLocate = enabled && permissionQuery.data === 'granted';
  const positionQuery = useQuery({
    queryKey: ['device', 'position'],
    queryFn: () => location.getPosition(),
    staleTime: POSITION_STALE_TIME_MS,
    enabled: canLocate,
  });

  async function requestPosition(): Promise<void> {
    await location.requestPermission();
    const { data: permission } = await permissionQuery.refetch();
    if (permission === 'granted') {
      await positionQuery.refetch();
    }
  }

  return {
    permission: permissionQuery.data,
    position: canLocate ? positionQuery.data : undefined,
    isLocating: permissionQuery.isPending || (canLocate && !positionQuery.isFetched),
    requestPosition,
  };
}
