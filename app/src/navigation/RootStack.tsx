import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import type { RootStackParamList } from '../libs/routes';
import { AuthenticationScreen } from '../screens/Authentication/AuthenticationScreen';
import { PrivacyNoticeScreen, RulesScreen } from '../screens/Legal/LegalScreens';
import { OfferScreen } from '../screens/Offer/OfferScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import { ProductScreen } from '../screens/Product/ProductScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { StorePickerScreen } from '../screens/StorePicker/StorePickerScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack({
  initialRouteName,
}: {
  initialRouteName: keyof RootStackParamList;
}): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Authentication" component={AuthenticationScreen} />
      <Stack.Screen name="Offer" component={OfferScreen} />
      <Stack.Screen name="Product" component={ProductScreen} />
      <Stack.Screen name="StorePicker" component={StorePickerScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Rules" component={RulesScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
