import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';

import { Deferred } from '../components/Deferred';
import { usePushMessages } from '../features/notifications/usePushMessages';
import { OfflineContentLoader } from '../features/offline/OfflineContentLoader';
import type { RootStackParamList } from '../libs/routes';
import { useTheme } from '../libs/theme';
import { useRuntime } from '../services/runtime';
import { createLinking } from './linking';
import { openPath } from './openPath';
import { RootStack } from './RootStack';

export function AppNavigation(): ReactNode {
  const { services, session, preferences } = useRuntime();
  const { colors, colorScheme } = useTheme();
  const [linking] = useState(() => createLinking(services.linkBasePath));
  const [isFirstLaunch] = useState(
    () => !session.get() && !preferences.get().hasFinishedOnboarding,
  );
  const isDark = colorScheme === 'dark';

  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  usePushMessages(useCallback(path => openPath(navigationRef, path), [navigationRef]));

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={services.splashScreen.hide}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RootStack initialRouteName={isFirstLaunch ? 'Onboarding' : 'Tabs'} />
      <Deferred>
        <OfflineContentLoader />
      </Deferred>
    </NavigationContainer>
  );
}
