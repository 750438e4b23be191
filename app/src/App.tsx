import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from './components/Toast';
import { CardProvider } from './features/card/CardProvider';
import { ListProvider } from './features/list/ListProvider';
import { RecipeTimersProvider } from './features/recipes/RecipeTimersProvider';
import { createI18n } from './libs/translations/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/device';
import { loadRuntime, type Runtime, useDeviceValue } from './services/runtime';
import { RuntimeProvider } from './services/RuntimeProvider';

export function App({ services }: { services: Services }): ReactNode {
  const [i18n] = useState(createI18n);
  const [runtime, setRuntime] = useState<Runtime>();
  const isScreenReaderEnabled = useDeviceValue(services.isScreenReaderEnabled);

  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);

  // The splash screen covers this moment.
  if (!runtime) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <RuntimeProvider runtime={runtime}>
          <ToastProvider isScreenReaderEnabled={isScreenReaderEnabled}>
            <CardProvider>
              <ListProvider>
                <RecipeTimersProvider>
                  <AppNavigation />
                </RecipeTimersProvider>
              </ListProvider>
            </CardProvider>
          </ToastProvider>
        </RuntimeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
