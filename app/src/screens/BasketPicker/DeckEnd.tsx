import { radii } from '@punnet/brand/tokens';
import { getBasketValueCents } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { Crate } from '../../features/draws/Crate';
import { useChain } from '../../services/useChain';
import type { Basket } from './useBasket';
import { useIsCompact } from './useIsCompact';

/** Shown under the last card: the basket is full, or no suggestion is left. */
export function DeckEnd({ basket, onBrowse }: { basket: Basket; onBrowse: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const isCompact = useIsCompact();
  const { products, limits } = basket;
  const remainingCents = limits.valueLimitCents - getBasketValueCents(products);
  const isFull = products.length >= limits.slotCount || remainingCents <= 0;

  return (
    <Panel tint="peach" style={styles.panel}>
      <Crate products={products} width={isFull && !isCompact ? 260 : 132} />
      <Text role="heading" variant="title" align="center">
        {isFull ? t('draws.picker.fullTitle') : t('draws.picker.emptyDeckTitle')}
      </Text>
      <Text color="muted" align="center">
        {isFull
          ? t('draws.picker.fullMessage')
          : t('draws.picker.emptyDeckMessage', { value: formatMoney(remainingCents) })}
      </Text>
      {!isFull && <Button isCompact label={t('draws.picker.browseProducts')} onPress={onBrowse} />}
      {!isFull && basket.skippedIds.length > 0 && (
        <Button
          variant="link"
          isCompact
          label={t('draws.picker.restoreSkipped')}
          onPress={basket.restoreSkipped}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sheet },
});
