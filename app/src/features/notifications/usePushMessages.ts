import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useIsOnline } from '../../libs/network';
import type { PushService } from '../../services/device';
import { useServices } from '../../services/runtime';
import { useMember } from '../../services/useMember';

async function applyPushSetting(push: PushService, isEnabled: boolean): Promise<void> {
  await push.setEnabled(isEnabled);
  if (isEnabled) {
    await push.register();
  }
}

/** Enables push while the member wants any notification, and opens the path of each message. */
export function usePushMessages(openPath: (path: string) => void): void {
  const { push } = useServices();
  const member = useMember();
  const isOnline = useIsOnline();
  const isEnabled =
    member !== null && (member.notifyOffers || member.notifyDraws || member.notifyRewards);

  // `isOnline` is a dependency so that a failed registration is retried on reconnection.
  useEffect(() => {
    if (push) {
      applyPushSetting(push, isEnabled).catch(noop);
    }
  }, [push, isEnabled, isOnline]);

  useEffect(() => push?.onMessage(message => openPath(message.path)), [push, openPath]);
}
