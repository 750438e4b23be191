import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { Toolbar } from '../components/Toolbar';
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

// With Metro's inline requires, `getComponent` loads a screen's modules when it first opens.
export function RootStack({
  initialRouteName,
}: {
  initialRouteName: keyof RootStackParamList;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, route }) => (
        <ErrorBoundary toolbar={route.name !== 'Tabs' && <Toolbar title={t('common.appName')} />}>
          {children}
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      <Stack.Screen
        name="Welcome"
        getComponent={() => WelcomeScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Authentication" getComponent={() => AuthenticationScreen} />
      <Stack.Screen name="Offer" getComponent={() => OfferScreen} />
      <Stack.Screen name="Product" getComponent={() => ProductScreen} />
      <Stack.Screen name="Receipts" getComponent={() => ReceiptsScreen} />
      <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
      <Stack.Screen name="UseFirst" getComponent={() => UseFirstScreen} />
      <Stack.Screen name="Rewards" getComponent={() => RewardsScreen} />
      <Stack.Screen name="Reward" getComponent={() => RewardScreen} />
      <Stack.Screen name="PointsHistory" getComponent={() => PointsHistoryScreen} />
      <Stack.Screen name="Draws" getComponent={() => DrawsScreen} />
      <Stack.Screen name="Draw" getComponent={() => DrawScreen} />
      <Stack.Screen name="DrawRules" getComponent={() => DrawRulesScreen} />
      <Stack.Screen
        name="BasketPicker"
        getComponent={() => BasketPickerScreen}
        // Swiping back from anywhere would compete with swiping a card.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ClaimPrize" getComponent={() => ClaimPrizeScreen} />
      <Stack.Screen name="Recipe" getComponent={() => RecipeScreen} />
      <Stack.Screen name="RecipePlayback" getComponent={() => RecipePlaybackScreen} />
      <Stack.Screen name="RelatedRecipes" getComponent={() => RelatedRecipesScreen} />
      <Stack.Screen name="Stores" getComponent={() => StoresScreen} />
      <Stack.Screen name="Store" getComponent={() => StoreScreen} />
      <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
      <Stack.Screen name="Game" getComponent={() => GameScreen} />
      <Stack.Screen name="StorePicker" getComponent={() => StorePickerScreen} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="Rules" getComponent={() => RulesScreen} />
      <Stack.Screen name="PrivacyNotice" getComponent={() => PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
