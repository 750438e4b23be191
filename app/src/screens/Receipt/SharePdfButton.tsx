import { type Receipt, receiptRoutes } from '@punnet/domain/receipts';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useRuntime } from '../../services/runtime';

export function SharePdfButton({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const toast = useToast();

  const share = useMutation({
    async mutationFn() {
      const pdf = await api.call(receiptRoutes.getReceiptPdf, { params: { id: receipt.id } });
      await services.sharing.shareFile({
        fileName: `punnet-receipt-${receipt.purchasedOn}.pdf`,
        mimeType: receiptRoutes.getReceiptPdf.responseType,
        base64: fromByteArray(new Uint8Array(pdf)),
      });
    },
    onError: error => toast.showError(error),
  });

  return (
    <IconButton
      label={t('receipts.share')}
      icon="share-outline"
      isDisabled={share.isPending}
      onPress={share.mutate}
    />
  );
}
