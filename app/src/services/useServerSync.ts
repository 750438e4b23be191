import { chainRoutes } from '@punnet/domain/chain';
import { memberRoutes } from '@punnet/domain/members';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';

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

  const shouldProbe = isConnected && isForeground && !isOnline;
  useEffect(() => {
    if (!shouldProbe) {
      return;
    }
    // The client reports the outcome to `runtime.connection`.
    const probeServer = (): void =>
      void Promise.allSettled([runtime.api.call(chainRoutes.getHealth)]);
    probeServer();
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, shouldProbe]);
}
