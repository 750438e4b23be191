import { spacing } from '@punnet/brand/tokens';
import type { BasketItem } from '@punnet/domain/draws';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Thumbnail } from '../../components/Picture';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DrawWithEntry } from '../../features/draws/useDraws';
import { useAddToList } from '../../features/list/useAddToList';
import { useChain } from '../../services/useChain';

function BasketRow({ item }: { item: BasketItem }): ReactNode {
  const { formatMoney } = useChain();
  const navigation = useNavigation();
  const portion = `${item.portionLabel} · ${formatMoney(item.portionValueCents)}`;
  return (
    <Touchable
      label={`${item.name}, ${portion}`}
      onPress={() => navigation.navigate('Product', { productId: item.id })}
      style={styles.row}
    >
      <Thumbnail image={item.image} tint={item.department} />
      <Column fill>
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="small" color="muted">
          {portion}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The member's basket, or the house basket while they can still enter with it. */
export function BasketContents({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const addToList = useAddToList();
  if (!draw.contest || (!entry && draw.status !== 'open')) {
    return null;
  }
  const basket = entry?.basket ?? draw.contest.houseBasket;

  function addBasketToList(): void {
    addToList(
      basket.map(item => ({ text: item.name, qty: item.portionLabel, productId: item.id })),
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader title={entry ? t('draws.yourBasket') : t('draws.houseBasket')} />
      {!entry && <Text color="muted">{t('draws.houseBasketMessage')}</Text>}
      {basket.map(item => (
        <BasketRow key={item.id} item={item} />
      ))}
      {entry && (
        <Button variant="link" icon="add" label={t('draws.addToList')} onPress={addBasketToList} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
