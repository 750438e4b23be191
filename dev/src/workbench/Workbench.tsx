import markUrl from '@punnet/brand/drawings/mark.svg?url';
import { type ReactNode, useState } from 'react';

import { AccountPanel } from './AccountPanel';
import { ClockPanel } from './ClockPanel';
import { DevicePanel } from './DevicePanel';
import { InboxPanel } from './InboxPanel';
import { type Phone, PhoneFrame } from './PhoneFrame';
import { PushPanel } from './PushPanel';
import { TillPanel } from './till/TillPanel';

export function Workbench(): ReactNode {
  const [phone, setPhone] = useState<Phone>();

  return (
    <main className="workbench">
      <PhoneFrame phone={phone} onStart={setPhone} />
      <div className="controls">
        <header className="row">
          <img src={markUrl} alt="" width={36} height={36} />
          <h1>Punnet workbench</h1>
          <a href="/app/" target="_blank">
            App alone
          </a>
          <a href="/api/docs/" target="_blank">
            API docs
          </a>
        </header>
        {phone && (
          <div className="columns">
            <div className="column">
              <AccountPanel phone={phone} />
              <DevicePanel device={phone.device} />
              <ClockPanel device={phone.device} />
              <PushPanel device={phone.device} />
            </div>
            <div className="column">
              <TillPanel phone={phone} />
              <InboxPanel />
            </div>
          </div>
        )}
      </div>
    </main>
  );
}
