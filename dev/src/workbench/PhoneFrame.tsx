import { palettes } from '@punnet/brand/tokens';
import { formatInstant } from '@punnet/domain/format';
import type { ReactNode, SyntheticEvent } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../device/simulatedDevice';
import { useChainSettings } from './clients';
import { useDeviceTime } from './useDeviceTime';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** One run of the app. A restart gives a new one. */
export interface Phone {
  window: Window;
  device: SimulatedDevice;
}

function SystemBars({ device }: { device: SimulatedDevice }): ReactNode {
  const colorScheme = useStore(device, state => state.colorScheme);
  const network = useStore(device, state => state.network);
  const { timeZone } = useChainSettings();
  const now = useDeviceTime(device);
  return (
    <div className="system-bars" style={{ color: palettes[colorScheme].ink }}>
      <span>{formatInstant(now, 'time', timeZone)}</span>
      <span>{network === 'offline' ? 'No service' : '5G'}</span>
    </div>
  );
}

interface PhoneFrameProps {
  phone: Phone | undefined;
  onStart: (phone: Phone) => void;
}

export function PhoneFrame({ phone, onStart }: PhoneFrameProps): ReactNode {
  function connectPhone(event: SyntheticEvent<HTMLIFrameElement>): void {
    const phoneWindow = event.currentTarget.contentWindow;
    if (phoneWindow) {
      phoneWindow.simulatedDevice.setState({ safeAreaInsets: SAFE_AREA_INSETS });
      onStart({ window: phoneWindow, device: phoneWindow.simulatedDevice });
    }
  }

  return (
    <div className="phone">
      <iframe src="/app/" title="Phone" onLoad={connectPhone} />
      {phone && <SystemBars device={phone.device} />}
    </div>
  );
}
