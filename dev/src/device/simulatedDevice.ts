import type { LocationPermission, PushMessage, SharedFile } from '@punnet/app/device';
import type { ColorScheme } from '@punnet/brand/tokens';
import type { Coordinates } from '@punnet/domain/stores';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a tester switches. */
export interface DeviceSettings {
  /** `hanging` reports a connection, and then lets every request time out. */
  network: 'online' | 'offline' | 'hanging';
  /** A prompt turns `undetermined` into `granted`. */
  locationPermission: LocationPermission;
  position: Coordinates;
  colorScheme: ColorScheme;
  fontScale: number;
  clockOffsetMs: number;
  safeAreaInsets: { top: number; bottom: number };
}

/** What the app has done to the device since it started. */
export interface DeviceStatus {
  isForeground: boolean;
  isScreenReaderEnabled: boolean;
  isBrightnessMaximized: boolean;
  isKeptAwake: boolean;
  isPushEnabled: boolean;
  /** Setting a new object delivers it, if push is enabled. */
  pushMessage: PushMessage | null;
  sharedText: string | null;
  sharedFile: SharedFile | null;
}

export type DeviceState = DeviceSettings & DeviceStatus;
export type SimulatedDevice = StoreApi<DeviceState>;

declare global {
  interface Window {
    /** Through this, the workbench and the browser tests operate the phone. */
    simulatedDevice: SimulatedDevice;
  }
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  network: 'online',
  locationPermission: 'undetermined',
  position: { lat: 45.77, lng: 4.83 },
  colorScheme: 'light',
  fontScale: 1,
  clockOffsetMs: 0,
  safeAreaInsets: { top: 0, bottom: 0 },
};

export function createSimulatedDevice(settings: Partial<DeviceSettings> = {}): SimulatedDevice {
  return createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_SETTINGS,
    ...settings,
    isForeground: true,
    isScreenReaderEnabled: false,
    isBrightnessMaximized: false,
    isKeptAwake: false,
    isPushEnabled: false,
    pushMessage: null,
    sharedText: null,
    sharedFile: null,
  }));
}

const BACKGROUND_DURATION_MS = 100;

/** Applies `changes` while the app is briefly in the background, as when a user comes back to it. */
export async function resumeApp(
  device: SimulatedDevice,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  device.setState({ ...changes, isForeground: false });
  await new Promise<void>(resolve => setTimeout(resolve, BACKGROUND_DURATION_MS));
  device.setState({ isForeground: true });
}
