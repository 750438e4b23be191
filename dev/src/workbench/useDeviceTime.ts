import { SECOND_MS } from '@punnet/domain/calendar';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../device/simulatedDevice';

export function useDeviceTime(device: SimulatedDevice): number {
  const [realTime, setRealTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setRealTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return realTime + useStore(device, state => state.clockOffsetMs);
}
