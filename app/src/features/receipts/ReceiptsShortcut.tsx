import ReceiptDrawing from '@punnet/brand/drawings/receipt.svg';
import { receiptRoutes } from '@punnet/domain/receipts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '../../components/ShortcutTile';
import { usePagedQuery } from '../../services/usePagedQuery';
import { useChainToday } from '../../services/useServerTime';
import { formatRelativeDay } from './receiptText';

export function ReceiptsShortcut(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useChainToday();
  const lastReceipt = usePagedQuery(receiptRoutes.listReceipts, { query: {} }).data?.items[0];
  const day = lastReceipt && formatRelativeDay(lastReceipt.purchasedOn, today, t);

  return (
    <ShortcutTile
      drawing={ReceiptDrawing}
      title={t('receipts.title')}
      status={day ? t('receipts.shortcutLast', { day }) : t('receipts.shortcutIdle')}
      onPress={() => navigation.navigate('Receipts')}
    />
  );
}
