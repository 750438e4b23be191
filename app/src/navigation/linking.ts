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
        Tabs: { screens: { Home: 'home', Offers: 'offers', Card: 'card', Kitchen: 'kitchen' } },
        Offer: 'offers/:offerId',
        Product: 'products/:productId',
        Profile: 'profile',
        Rules: 'rules',
        PrivacyNotice: 'privacy',
      },
    },
  };
}
