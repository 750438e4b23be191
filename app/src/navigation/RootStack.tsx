import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import type { RootStackParamList } from '../libs/routes';
import { AuthenticationScreen } from '../screens/Authentication/AuthenticationScreen';
import { BasketPickerScreen } from '../screens/BasketPicker/BasketPickerScreen';
import { ClaimPrizeScreen } from '../screens/ClaimPrize/ClaimPrizeScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { DrawScreen } from '../screens/Draw/DrawScreen';
import { DrawRulesScreen } from '../screens/DrawRules/DrawRulesScreen';
import { DrawsScreen } from '../screens/Draws/DrawsScreen';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { GameScreen } from '../screens/Game/GameScreen';
import { PrivacyNoticeScreen, RulesScreen } from '../screens/Legal/LegalScreens';
import { OfferScreen } from '../screens/Offer/OfferScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import { PointsHistoryScreen } from '../screens/PointsHistory/PointsHistoryScreen';
import { ProductScreen } from '../screens/Product/ProductScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { QuizScreen } from '../screens/Quiz/QuizScreen';
import { ReceiptScreen } from '../screens/Receipt/ReceiptScreen';
import { ReceiptsScreen } from '../screens/Receipts/ReceiptsScreen';
import { RecipeScreen } from '../screens/Recipe/RecipeScreen';
import { RecipePlaybackScreen } from '../screens/RecipePlayback/RecipePlaybackScreen';
import { RelatedRecipesScreen } from '../screens/RelatedRecipes/RelatedRecipesScreen';
import { RewardScreen } from '../screens/Reward/RewardScreen';
import { RewardsScreen } from '../screens/Rewards/RewardsScreen';
import { StoreScreen } from '../screens/Store/StoreScreen';
import { StorePickerScreen } from '../screens/StorePicker/StorePickerScreen';
import { StoresScreen } from '../screens/Stores/StoresScreen';
import { UseFirstScreen } from '../screens/UseFirst/UseFirstScreen';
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
      <Stack.Screen name="Receipts" component={ReceiptsScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="UseFirst" component={UseFirstScreen} />
      <Stack.Screen name="Rewards" component={RewardsScreen} />
      <Stack.Screen name="Reward" component={RewardScreen} />
      <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
      <Stack.Screen name="Draws" component={DrawsScreen} />
      <Stack.Screen name="Draw" component={DrawScreen} />
      <Stack.Screen name="DrawRules" component={DrawRulesScreen} />
      <Stack.Screen
        name="BasketPicker"
        component={BasketPickerScreen}
        // Swiping back from anywhere would compete with swiping a card.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ClaimPrize" component={ClaimPrizeScreen} />
      <Stack.Screen name="Recipe" component={RecipeScreen} />
      <Stack.Screen name="RecipePlayback" component={RecipePlaybackScreen} />
      <Stack.Screen name="RelatedRecipes" component={RelatedRecipesScreen} />
      <Stack.Screen name="Stores" component={StoresScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="Game" component={GameScreen} />
      <Stack.Screen name="StorePicker" component={StorePickerScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Rules" component={RulesScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
