import './phone.css';

import { App } from '@punnet/app/App';
import axios from 'axios';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createSimulatedServices } from '../device/simulatedServices';
import { renderPage } from '../renderPage';
import { createBrowserDevice } from './browserDevice';
import { createBrowserStorage, SECURE_STORE_PREFIX, STORAGE_PREFIX } from './browserStorage';
import { FrameWebView } from './FrameWebView';

const device = createBrowserDevice();
const services = createSimulatedServices(device, {
  api: { baseUrl: `${location.origin}/api`, adapter: axios.getAdapter('xhr') },
  storage: createBrowserStorage(STORAGE_PREFIX),
  secureStore: createBrowserStorage(SECURE_STORE_PREFIX),
  WebView: FrameWebView,
  linkBasePath: 'app',
});

function Phone(): ReactNode {
  const insets = useStore(device, state => state.safeAreaInsets);
  return (
    <SafeAreaInsetsContext value={{ ...insets, left: 0, right: 0 }}>
      <App services={services} />
    </SafeAreaInsetsContext>
  );
}

renderPage(<Phone />);
