import type { LocationService } from '../services/device';
import { createLocationService, type LocationDependencies } from './location';

const geolocation = { getCurrentPosition: jest.fn(), setRNConfiguration: jest.fn() };
const permissions = { check: jest.fn(), request: jest.fn(), openSettings: jest.fn() };

function createService(platform: LocationDependencies['platform']): LocationService {
  return createLocationService({ platform, geolocation, permissions });
}

beforeEach(() => {
  jest.clearAllMocks();
  permissions.check.mockResolvedValue('denied');
  permissions.request.mockResolvedValue('granted');
});

describe('getPermission', () => {
  it.each([
    ['denied', 'undetermined'],
    ['granted', 'granted'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps the status %s to %s', async (status, expected) => {
    permissions.check.mockResolvedValue(status);

    expect(await createService('ios').getPermission()).toBe(expected);
  });

  it('does not prompt', async () => {
    await createService('ios').getPermission();

    expect(permissions.request).not.toHaveBeenCalled();
  });

  it.each(['denied', 'blocked'])('remembers a %s request on Android', async status => {
    permissions.request.mockResolvedValue(status);
    const location = createService('android');

    await location.requestPermission();

    expect(await location.getPermission()).toBe(status);
  });

  it('clears a blocked request when the system settings are opened', async () => {
    permissions.request.mockResolvedValue('blocked');
    const location = createService('android');
    await location.requestPermission();

    await location.openSettings();

    expect(await location.getPermission()).toBe('undetermined');
  });
});

describe('requestPermission', () => {
  it.each([
    ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
    ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
  ] as const)('on %s requests only %s', async (platform, expected) => {
    await createService(platform).requestPermission();

    expect(permissions.request.mock.calls).toEqual([[expected]]);
  });
});

describe('getPosition', () => {
  it('resolves with the coordinates', async () => {
    geolocation.getCurrentPosition.mockImplementation((onSuccess: (position: object) => void) =>
      onSuccess({ coords: { latitude: 45.76, longitude: 4.84 } }),
    );

    expect(await createService('ios').getPosition()).toEqual({ lat: 45.76, lng: 4.84 });
  });

  it('rejects when there is no position fix', async () => {
    geolocation.getCurrentPosition.mockImplementation(
      (_onSuccess: unknown, onError: (error: object) => void) =>
        onError({ code: 3, message: 'Timed out' }),
    );

    await expect(createService('ios').getPosition()).rejects.toThrow(
      'Geolocation error 3: Timed out',
    );
  });
});
