import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceState,
  type SimulatedDevice,
} from '../device/simulatedDevice';
import { Panel } from './Panel';

const POSITIONS = {
  Lyon: DEFAULT_DEVICE_SETTINGS.position,
  Paris: { lat: 48.86, lng: 2.35 },
  Nice: { lat: 43.7, lng: 7.27 },
};

interface DeviceSwitchProps<Key extends keyof DeviceState> {
  device: SimulatedDevice;
  label: string;
  stateKey: Key;
  options: Record<string, DeviceState[Key]>;
}

function DeviceSwitch<Key extends keyof DeviceState>({
  device,
  label,
  stateKey,
  options,
}: DeviceSwitchProps<Key>): ReactNode {
  const currentValue = useStore(device, state => state[stateKey]);
  return (
    <div className="switch" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(options).map(([optionLabel, value]) => (
        <button
          key={optionLabel}
          aria-pressed={isEqual(value, currentValue)}
          onClick={() => device.setState({ [stateKey]: value })}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}

export function DevicePanel({ device }: { device: SimulatedDevice }): ReactNode {
  const { isBrightnessMaximized, isKeptAwake, sharedText, sharedFile } = useStore(device);

  return (
    <Panel title="Phone">
      <DeviceSwitch
        device={device}
        label="Network"
        stateKey="network"
        options={{ Online: 'online', Offline: 'offline', Hanging: 'hanging' }}
      />
      <DeviceSwitch
        device={device}
        label="Location"
        stateKey="locationPermission"
        options={{ Ask: 'undetermined', Allowed: 'granted', Denied: 'blocked' }}
      />
      <DeviceSwitch device={device} label="Position" stateKey="position" options={POSITIONS} />
      <DeviceSwitch
        device={device}
        label="Theme"
        stateKey="colorScheme"
        options={{ Light: 'light', Dark: 'dark' }}
      />
      <DeviceSwitch
        device={device}
        label="Text"
        stateKey="fontScale"
        options={{ '100%': 1, '130%': 1.3, '200%': 2 }}
      />
      <DeviceSwitch
        device={device}
        label="App"
        stateKey="isForeground"
        options={{ Foreground: true, Background: false }}
      />
      <p className="muted">
        Brightness: {isBrightnessMaximized ? 'full' : 'normal'} · Screen:{' '}
        {isKeptAwake ? 'kept awake' : 'may lock'}
      </p>
      {sharedText && <p className="muted">Shared: {sharedText}</p>}
      {sharedFile && (
        <a
          download={sharedFile.fileName}
          href={`data:${sharedFile.mimeType};base64,${sharedFile.base64}`}
        >
          Shared: {sharedFile.fileName}
        </a>
      )}
    </Panel>
  );
}
