import type { DeviceValue, LocationService, PushService, Services } from '@punnet/app/device';
import { type AxiosAdapter, AxiosError } from 'axios';
import noop from 'lodash/noop';

import { type DeviceState, resumeApp, type SimulatedDevice } from './simulatedDevice';

/** The stand-ins that differ between a browser and Jest. */
export interface HostServices extends Pick<
  Services,
  'storage' | 'secureStore' | 'WebView' | 'linkBasePath'
> {
  api: Required<Services['api']>;
}

function simulateNetwork(device: SimulatedDevice, adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const { network } = device.getState();
    if (network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (network === 'hanging') {
      await new Promise<void>(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config);
    }
    return adapter(config);
  };
}

function createLocationService(device: SimulatedDevice): LocationService {
  return {
    getPermission: () => Promise.resolve(device.getState().locationPermission),
    getPosition: () => Promise.resolve(device.getState().position),
    requestPermission() {
      if (device.getState().locationPermission === 'undetermined') {
        device.setState({ locationPermission: 'granted' });
      }
      return Promise.resolve(device.getState().locationPermission);
    },
    // Acts as a user who allows location in the settings, then returns to the app.
    openSettings: () => resumeApp(device, { locationPermission: 'granted' }),
  };
}

function createPushService(device: SimulatedDevice): PushService {
  return {
    register: () => Promise.resolve(),
    setEnabled: isPushEnabled => Promise.resolve(device.setState({ isPushEnabled })),
    onMessage: listener =>
      device.subscribe(({ isPushEnabled, pushMessage }, previous) => {
        if (isPushEnabled && pushMessage && pushMessage !== previous.pushMessage) {
          listener(pushMessage);
        }
      }),
  };
}

export function createSimulatedServices(device: SimulatedDevice, host: HostServices): Services {
  function selectValue<Value>(select: (state: DeviceState) => Value): DeviceValue<Value> {
    return { get: () => select(device.getState()), subscribe: device.subscribe };
  }

  return {
    ...host,
    api: { baseUrl: host.api.baseUrl, adapter: simulateNetwork(device, host.api.adapter) },
    clock: { now: () => Date.now() + device.getState().clockOffsetMs },
    isConnected: selectValue(state => state.network !== 'offline'),
    isForeground: selectValue(state => state.isForeground),
    isActive: selectValue(state => state.isForeground),
    isScreenReaderEnabled: selectValue(state => state.isScreenReaderEnabled),
    colorScheme: selectValue(state => state.colorScheme),
    setSystemAppearance: noop,
    fontScale: selectValue(state => state.fontScale),
    location: createLocationService(device),
    push: createPushService(device),
    brightness: {
      maximize: () => device.setState({ isBrightnessMaximized: true }),
      restore: () => device.setState({ isBrightnessMaximized: false }),
    },
    keepAwake: {
      activate: () => device.setState({ isKeptAwake: true }),
      deactivate: () => device.setState({ isKeptAwake: false }),
    },
    sharing: {
      shareText: sharedText => Promise.resolve(device.setState({ sharedText })),
      shareFile: sharedFile => Promise.resolve(device.setState({ sharedFile })),
    },
    splashScreen: { hide: noop },
  };
}
