import type { PushMessage } from '@punnet/app/device';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../device/simulatedDevice';
import { Panel } from './Panel';

const TEST_MESSAGES: PushMessage[] = [
  { title: 'New offers', body: 'This week’s member prices are in.', path: '/offers' },
  { title: 'Draw result', body: 'This week’s draw has been made.', path: '/draws' },
  { title: 'New reward', body: 'A voucher is waiting for you.', path: '/rewards' },
];

export function PushPanel({ device }: { device: SimulatedDevice }): ReactNode {
  const isPushEnabled = useStore(device, state => state.isPushEnabled);
  return (
    <Panel title="Push messages">
      <div className="row">
        {TEST_MESSAGES.map(message => (
          <button
            key={message.path}
            disabled={!isPushEnabled}
            onClick={() => device.setState({ pushMessage: { ...message } })}
          >
            {message.title}
          </button>
        ))}
      </div>
      <p className="muted">
        {isPushEnabled
          ? 'A message opens the screen that it is about.'
          : 'Push is off. Sign in, and turn on a notification in Profile.'}
      </p>
    </Panel>
  );
}
