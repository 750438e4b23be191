import ReceiptDrawing from '@punnet/brand/drawings/receipt.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '../account/MembersOnly';

export function ReceiptsGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <MembersOnly
      drawing={ReceiptDrawing}
      title={t('receipts.joinTitle')}
      message={t('receipts.joinMessage')}
    >
      {children}
    </MembersOnly>
  );
}
