import { privacyRoutes } from '@punnet/domain/privacy';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/Toast';
import { useRuntime } from '../../services/runtime';

/** Hands the member's data to the share sheet, as a JSON file. */
export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { api, services } = useRuntime();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const file = await api.call(privacyRoutes.exportAccount);
      await services.sharing.shareFile({
        fileName: 'punnet-data.json',
        mimeType: privacyRoutes.exportAccount.responseType,
        base64: fromByteArray(new Uint8Array(file)),
      });
    },
    onError: error => toast.showError(error, () => mutate()),
  });

  function downloadData(): void {
    if (!isPending) {
      mutate();
    }
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('profile.download')}
      value={isPending ? t('profile.downloading') : undefined}
      onPress={downloadData}
    />
  );
}
