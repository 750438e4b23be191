import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { ReceiptsGate } from '../../features/receipts/ReceiptsGate';
import { useReceipt } from '../../features/receipts/useReceipt';
import type { ScreenProps } from '../../libs/routes';
import { ReceiptDetail } from './ReceiptDetail';
import { SharePdfButton } from './SharePdfButton';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation();
  const query = useReceipt(route.params.receiptId);
  const shareButton = query.data && <SharePdfButton receipt={query.data} />;

  return (
    <Screen toolbar={<Toolbar title={t('receipts.detailTitle')} action={shareButton} />}>
      <ReceiptsGate>
        <QueryView query={query} skeleton={<ListSkeleton rowHeight={110} />}>
          {receipt => <ReceiptDetail receipt={receipt} />}
        </QueryView>
      </ReceiptsGate>
    </Screen>
  );
}
