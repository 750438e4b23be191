import { chainRoutes } from '@punnet/domain/chain';
import { memberRoutes } from '@punnet/domain/members';
import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';

import { type Runtime, useDeviceValue } from './runtime';

const PROBE_INTERVAL_MS = 5000;

async function refreshChainSettings({ api, chain }: Runtime): Promise<void> {
  const settings = await api.call(chainRoutes.getChainSettings);
  if (!isEqual(settings, chain.get())) {
    await chain.set(settings);
  }
}

async function refreshMember({ api, session }: Runtime): Promise<void> {
  const sessionAtRequest = session.get();
  if (!sessionAtRequest) {
    return;
  }
  const member = await api.call(memberRoutes.getAccount);
  // A profile saved in the meantime is newer than this response.
  if (session.get() === sessionAtRequest) {
    await session.updateMember(member);
  }
}

/** The client reports each probe's outcome to `runtime.connection`. */
function useReconnectionProbe({ api }: Runtime, shouldProbe: boolean): void {
  // Throttled, or a proxy that blocks one route would cause a tight loop of reconnections.
  const [probeServer] = useState(() =>
    throttle(() => void Promise.allSettled([api.call(chainRoutes.getHealth)]), PROBE_INTERVAL_MS),
  );

  useEffect(() => {
    if (!shouldProbe) {
      return;
    }
    probeServer();
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [probeServer, shouldProbe]);
}

/** Catches up with the server whenever the app opens or comes back online. */
export function useServerSync(runtime: Runtime): void {
  const isOnline = useDeviceValue(runtime.connection);
  const isConnected = useDeviceValue(runtime.services.isConnected);
  const isForeground = useDeviceValue(runtime.services.isForeground);

  useEffect(() => {
    if (isOnline && isForeground) {
      // On failure the stored values stay in use.
      void Promise.allSettled([
        refreshChainSettings(runtime),
        refreshMember(runtime),
        runtime.session.retryRevocation(),
        runtime.queryCache.client.invalidateQueries({}, { cancelRefetch: false }),
      ]);
    }
  }, [runtime, isOnline, isForeground]);

  useReconnectionProbe(runtime, isConnected && isForeground && !isOnline);
}
