import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Offers: undefined;
  Card: undefined;
  Kitchen: { section?: 'recipes' | 'products' } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Welcome: undefined;
  Authentication: { intent: 'signIn' | 'signUp' };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Offer: { offerId: string };
  Product: { productId: string };
  StorePicker: undefined;
  Profile: undefined;
  Rules: undefined;
  PrivacyNotice: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
