import PriceTagDrawing from '@punnet/brand/drawings/price-tag.svg';
import StorefrontDrawing from '@punnet/brand/drawings/storefront.svg';
import type { Offer } from '@punnet/domain/offers';
import type { Store } from '@punnet/domain/stores';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { type Loadable, QueryView } from '../../components/QueryView';
import { MembersOnly } from '../account/MembersOnly';
import type { CurrentOffers } from './useCurrentOffers';

interface OffersGateProps {
  query: Loadable<CurrentOffers>;
  skeleton: ReactNode;
  children: (store: Store, offers: Offer[]) => ReactNode;
}

/** Shows the guest, loading, error and no-store states that come before any offer. */
export function OffersGate({ query, skeleton, children }: OffersGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const storePrompt = (
    <EmptyState
      drawing={StorefrontDrawing}
      title={t('offers.chooseStoreTitle')}
      message={t('offers.chooseStoreMessage')}
    >
      <Button label={t('stores.chooseStore')} onPress={() => navigation.navigate('StorePicker')} />
    </EmptyState>
  );

  return (
    <MembersOnly
      drawing={PriceTagDrawing}
      title={t('offers.joinTitle')}
      message={t('offers.joinMessage')}
    >
      <QueryView query={query} skeleton={skeleton}>
        {({ store, offers }) => (store ? children(store, offers) : storePrompt)}
      </QueryView>
    </MembersOnly>
  );
}
