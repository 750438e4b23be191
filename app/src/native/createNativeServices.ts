import DeviceBrightness from '@adrianso/react-native-device-brightness';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { Config } from 'react-native-config';
import { check, openSettings, request } from 'react-native-permissions';

import type { Services } from '../services/device';
import { createAndroidBrightness, createIosBrightness } from './brightness';
import { createConnectivity } from './connectivity';
import {
  colorScheme,
  createScreenReaderValue,
  fontScale,
  isActive,
  isForeground,
  setSystemAppearance,
} from './deviceValues';
import { keepAwake } from './keepAwake';
import { createLocationService } from './location';
import { NativeWebView } from './NativeWebView';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { storage } from './storage';

function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set in the env file of this build. See docs/phone-builds.md.');
  }
  return Config.API_URL.replace(/\/+$/, '');
}

export function createNativeServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const createBrightness = platform === 'ios' ? createIosBrightness : createAndroidBrightness;

  return {
    api: { baseUrl: getApiUrl() },
    secureStore,
    storage,
    clock: { now: Date.now },
    isConnected: createConnectivity(),
    isForeground,
    isActive,
    isScreenReaderEnabled: createScreenReaderValue(),
    colorScheme,
    setSystemAppearance,
    fontScale,
    location: createLocationService({
      platform,
      geolocation: Geolocation,
      permissions: { check, request, openSettings },
    }),
    brightness: createBrightness(DeviceBrightness),
    keepAwake,
    sharing,
    splashScreen,
    WebView: NativeWebView,
  };
}
