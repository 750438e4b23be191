import { spacing } from '@punnet/brand/tokens';
import type { Offer } from '@punnet/domain/offers';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useChain } from '../../services/useChain';

interface OfferPriceProps {
  offer: Offer;
  isLarge?: boolean;
  /** Follows the usual price on the same baseline. */
  children?: ReactNode;
}

export function OfferPrice({ offer, isLarge = false, children }: OfferPriceProps): ReactNode {
  const { formatMoney } = useChain();
  return (
    <Row wrap style={styles.prices}>
      <Text variant={isLarge ? 'display' : 'price'} color="brandText">
        {formatMoney(offer.priceCents)}
      </Text>
      <Text variant={isLarge ? 'body' : 'small'} color="muted" style={styles.regularPrice}>
        {formatMoney(offer.regularPriceCents)}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: 'baseline', columnGap: spacing.sm },
  regularPrice: { textDecorationLine: 'line-through' },
});
