import type { Coordinates } from '@punnet/domain/stores';
import type Geolocation from '@react-native-community/geolocation';
import type { Permission, PermissionStatus } from 'react-native-permissions';

import type { LocationPermission, LocationService } from '../services/device';

export interface LocationDependencies {
  platform: 'ios' | 'android';
  geolocation: Pick<typeof Geolocation, 'getCurrentPosition' | 'setRNConfiguration'>;
  permissions: {
    check: (permission: Permission) => Promise<PermissionStatus>;
    request: (permission: Permission) => Promise<PermissionStatus>;
    openSettings: () => Promise<void>;
  };
}

const PERMISSION_NAMES = {
  ios: 'ios.permission.LOCATION_WHEN_IN_USE',
  android: 'android.permission.ACCESS_COARSE_LOCATION',
} as const;

const PERMISSION_BY_STATUS: Record<PermissionStatus, LocationPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 10_000, maximumAge: 5 * 60_000 };

export function createLocationService({
  platform,
  geolocation,
  permissions,
}: LocationDependencies): LocationService {
  const permissionName = PERMISSION_NAMES[platform];
  // `check` returns `denied` before the first prompt, and on Android also after any refusal.
  // Only the result of `request` distinguishes those cases.
  let lastAndroidRefusal: LocationPermission | undefined;

  // By default the library shows its own prompt, which asks for precise location on Android.
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getPermission(): Promise<LocationPermission> {
      const status = await permissions.check(permissionName);
      if (status === 'denied') {
        return lastAndroidRefusal ?? 'undetermined';
      }
      return PERMISSION_BY_STATUS[status];
    },

    async requestPermission(): Promise<LocationPermission> {
      const permission = PERMISSION_BY_STATUS[await permissions.request(permissionName)];
      if (platform === 'android') {
        lastAndroidRefusal = permission === 'granted' ? undefined : permission;
      }
      return permission;
    },

    getPosition(): Promise<Coordinates> {
      return new Promise((resolve, reject) => {
        geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          ({ code, message }) => reject(new Error(`Geolocation error ${code}: ${message}`)),
          POSITION_OPTIONS,
        );
      });
    },

    openSettings(): Promise<void> {
      // The user may reset the permission to "Ask every time", which `check` cannot detect.
      lastAndroidRefusal = undefined;
      return permissions.openSettings();
    },
  };
}
