import pick from 'lodash/pick.js';

import {
  createSimulatedDevice,
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
  type SimulatedDevice,
} from '../device/simulatedDevice';

export const DEVICE_SETTINGS_KEY = 'device-settings';

/** The device of this page. Its settings survive a reload, which stands for restarting the app. */
export function createBrowserDevice(): SimulatedDevice {
  const settings = JSON.parse(
    sessionStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}',
  ) as Partial<DeviceSettings>;
  const prefersDark = matchMedia('(prefers-color-scheme: dark)').matches;
  const device = createSimulatedDevice({
    colorScheme: prefersDark ? 'dark' : 'light',
    ...settings,
  });

  device.subscribe(state => {
    sessionStorage.setItem(
      DEVICE_SETTINGS_KEY,
      JSON.stringify(pick(state, Object.keys(DEFAULT_DEVICE_SETTINGS))),
    );
  });
  window.addEventListener('offline', () => device.setState({ network: 'offline' }));
  window.addEventListener('online', () => device.setState({ network: 'online' }));
  window.simulatedDevice = device;
  return device;
}
