import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiUrlContext, OnlineContext } from '../libs/network';
import { createTheme, ThemeContext } from '../libs/theme';
import { useAnnouncement } from '../libs/useAnnouncement';
import { type Runtime, RuntimeContext, useDeviceValue } from './runtime';
import { useServerSync } from './useServerSync';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const { t } = useTranslation();
  const { services } = runtime;
  const isOnline = useDeviceValue(runtime.connection);
  const { appearance } = useDeviceValue(runtime.preferences);
  const systemColorScheme = useDeviceValue(services.colorScheme);
  const fontScale = useDeviceValue(services.fontScale);
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = useMemo(() => createTheme(colorScheme, fontScale), [colorScheme, fontScale]);

  useEffect(() => services.setSystemAppearance(appearance), [services, appearance]);
  useServerSync(runtime);
  useAnnouncement(isOnline ? undefined : t('common.offlineBanner'));

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryCache.client}>
        <ThemeContext value={theme}>
          <ApiUrlContext value={services.api.baseUrl}>
            <OnlineContext value={isOnline}>{children}</OnlineContext>
          </ApiUrlContext>
        </ThemeContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
