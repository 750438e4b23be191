import type { ColorScheme } from '@punnet/brand/tokens';
import type { Coordinates } from '@punnet/domain/stores';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** A value that the device reports and that changes over time. */
export interface DeviceValue<Value> {
  get: () => Value;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DeviceStorage extends KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
}

/** `blocked` can only be changed in the system settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  /** Never shows a prompt. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when the device has no position fix. */
  getPosition: () => Promise<Coordinates>;
  openSettings: () => Promise<void>;
}

export interface BrightnessService {
  maximize: () => void;
  restore: () => void;
}

export interface KeepAwakeService {
  activate: () => void;
  deactivate: () => void;
}

export interface WebViewProps {
  /** Navigation to any other origin than this URL's is refused. */
  url: string;
  accessibilityLabel: string;
  /** Receives what the page sends with `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
  onLoad?: () => void;
  onError?: () => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface SharingService {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
  /** The deep-link path of the screen that the message is about, such as `/offers`. */
  path: string;
}

export interface PushService {
  register: () => Promise<void>;
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

/** Everything that the app needs from its host. `index.js` hands in the native adapters. */
export interface Services {
  api: { baseUrl: string; adapter?: AxiosAdapter };
  secureStore: KeyValueStore;
  storage: DeviceStorage;
  /** Epoch milliseconds on the device, which may be wrong. Features read the server clock. */
  clock: { now: () => number };
  isConnected: DeviceValue<boolean>;
  isForeground: DeviceValue<boolean>;
  /** In the foreground, and not under a system sheet such as Control Centre. */
  isActive: DeviceValue<boolean>;
  isScreenReaderEnabled: DeviceValue<boolean>;
  colorScheme: DeviceValue<ColorScheme>;
  /** Themes what the system draws for the app, such as the keyboard and the share sheet. */
  setSystemAppearance: (appearance: ColorScheme | 'system') => void;
  fontScale: DeviceValue<number>;
  location: LocationService;
  brightness: BrightnessService;
  keepAwake: KeepAwakeService;
  sharing: SharingService;
  splashScreen: { hide: () => void };
  WebView: ComponentType<WebViewProps>;
  push?: PushService;
  /** The path under which deep links arrive, when it is not the root. */
  linkBasePath?: string;
}
