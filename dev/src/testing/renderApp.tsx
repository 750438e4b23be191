import { App } from '@punnet/app/App';
import type { Services } from '@punnet/app/device';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createSimulatedDevice, type SimulatedDevice } from '../device/simulatedDevice';
import { createSimulatedServices } from '../device/simulatedServices';
import { addMemberHandlers, TEST_SESSION } from './memberHandlers';
import { createMemoryApi, type MemoryApi } from './memoryApi';
import { createMemoryStorage } from './memoryStorage';

export { TEST_CARD, TEST_CODE, TEST_SESSION } from './memberHandlers';

export interface TestPhone {
  api: MemoryApi;
  device: SimulatedDevice;
  services: Services;
}

export async function createTestPhone({ isSignedIn = true } = {}): Promise<TestPhone> {
  const api = createMemoryApi();
  addMemberHandlers(api);
  const device = createSimulatedDevice();
  const services = createSimulatedServices(device, {
    // Read on each request, so that a test can replace the adapter.
    api: { baseUrl: 'https://punnet.example.com', adapter: config => api.adapter(config) },
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    WebView: ({ accessibilityLabel }) => <View aria-label={accessibilityLabel} />,
  });

  if (isSignedIn) {
    api.sessionTokens.add(TEST_SESSION.token);
    await services.secureStore.setItem(
      'session',
      JSON.stringify({ version: 1, value: TEST_SESSION }),
    );
  }
  return { api, device, services };
}

/** Starts the app and waits for its first screen. */
export async function renderApp({ services }: TestPhone): Promise<void> {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await screen.findAllByRole('heading');
}
