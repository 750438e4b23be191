import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Offers: undefined;
  Card: undefined;
  Kitchen: { section?: 'recipes' | 'products' } | undefined;
  List: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Welcome: undefined;
  Authentication: { intent: 'signIn' | 'signUp' };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Offer: { offerId: string; storeId?: string };
  Product: { productId: string };
  Receipts: undefined;
  Receipt: { receiptId: string };
  UseFirst: undefined;
  Rewards: undefined;
  Reward: { rewardId: string };
  PointsHistory: undefined;
  Draws: undefined;
  Draw: { drawId: string };
  DrawRules: { drawId: string };
  BasketPicker: { drawId: string };
  ClaimPrize: { drawId: string };
  Recipe: { recipeId: string; receiptId?: string };
  RecipePlayback: { recipeId: string; servings: number };
  RelatedRecipes: { productId: string } | { receiptId: string };
  Stores: undefined;
  Store: { storeId: string };
  EditProfile: undefined;
  DeleteAccount: undefined;
  Quiz: undefined;
  Game: undefined;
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
