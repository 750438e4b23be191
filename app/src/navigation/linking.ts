import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '../libs/routes';

export function createLinking(basePath: string | undefined): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['punnet://'],
    config: {
      path: basePath,
      // Going back from a linked screen leads to the tabs.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Home: 'home',
            Offers: 'offers',
            Card: 'card',
            Kitchen: 'kitchen',
            List: 'list',
          },
        },
        Offer: 'offers/:offerId',
        Product: 'products/:productId',
        Receipts: 'receipts',
        Receipt: 'receipts/:receiptId',
        UseFirst: 'use-first',
        Rewards: 'rewards',
        Reward: 'rewards/:rewardId',
        PointsHistory: 'points',
        Draws: 'draws',
        Draw: 'draws/:drawId',
        DrawRules: 'draws/:drawId/rules',
        BasketPicker: 'draws/:drawId/basket',
        ClaimPrize: 'draws/:drawId/claim',
        Recipe: 'recipes/:recipeId',
        Stores: 'stores',
        Store: 'stores/:storeId',
        Quiz: 'quiz',
        Game: 'game',
        Profile: 'profile',
        Rules: 'rules',
        PrivacyNotice: 'privacy',
      },
    },
  };
}
