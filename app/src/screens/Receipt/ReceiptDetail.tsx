import { spacing } from '@punnet/brand/tokens';
import { listPerishables, type Receipt } from '@punnet/domain/receipts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecyclingList } from '../../components/RecyclingList';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAddToList } from '../../features/list/useAddToList';
import { UseFirstTiles } from '../../features/receipts/UseFirstTiles';
import { CookFromShopCard } from '../../features/recipes/CookFromShopCard';
import { useChain } from '../../services/useChain';
import { useChainToday } from '../../services/useServerTime';
import { ReceiptLineRow } from './ReceiptLineRow';
import { ReceiptTicket } from './ReceiptTicket';

function ReceiptHeader({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const today = useChainToday();
  const addToList = useAddToList();
  const { products, itemCount } = receipt;

  const buyAgainAction = {
    label: t('receipts.buyAgain'),
    onPress: () =>
      addToList(products.map(({ product }) => ({ text: product.name, productId: product.id }))),
  };

  return (
    <Column gap="sm">
      <ReceiptTicket receipt={receipt} />
      <UseFirstTiles perishables={listPerishables(products, today)} />
      <CookFromShopCard receiptId={receipt.id} />
      <SectionHeader
        title={
          itemCount > 0 ? t('receipts.itemCount', { count: itemCount }) : t('receipts.details')
        }
        action={products.length > 0 ? buyAgainAction : undefined}
      />
    </Column>
  );
}

function ReceiptFooter({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  return (
    <Column gap="sm" style={styles.footer}>
      <Row accessible spread wrap>
        <Text variant="price">{t('receipts.total')}</Text>
        <Text variant="price">{formatMoney(receipt.totalCents)}</Text>
      </Row>
      <Text selectable variant="small" color="muted">
        {t('receipts.reference', { reference: receipt.reference })}
      </Text>
    </Column>
  );
}

export function ReceiptDetail({ receipt }: { receipt: Receipt }): ReactNode {
  return (
    <RecyclingList
      data={receipt.lines}
      renderItem={({ item }) => <ReceiptLineRow line={item} />}
      ListHeaderComponent={<ReceiptHeader receipt={receipt} />}
      ListFooterComponent={<ReceiptFooter receipt={receipt} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  footer: { paddingTop: spacing.gutter },
});
