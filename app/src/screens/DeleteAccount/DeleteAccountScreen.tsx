import { PURGE_DEADLINE_DAYS } from '@punnet/domain/privacy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Headline } from '../../components/Headline';
import { Footer, ScrollBody } from '../../components/Screen';
import { AccountScreen } from '../../features/account/AccountScreen';
import { DownloadDataRow } from '../../features/account/DownloadDataRow';
import { ConfirmDeletionSheet } from './ConfirmDeletionSheet';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'profile.deletion' });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <AccountScreen title={t('title')}>
      {() => (
        <>
          <ScrollBody>
            <Headline title={t('heading')} message={t('message')} />
            <Fact icon="qr-code-outline" label={t('cardLabel')} value={t('card')} />
            <Fact icon="phone-portrait-outline" label={t('phoneLabel')} value={t('phone')} />
            <Fact
              icon="receipt-outline"
              label={t('dataLabel')}
              value={t('data', { days: PURGE_DEADLINE_DAYS })}
            />
            <DownloadDataRow />
          </ScrollBody>
          <Footer>
            <Button
              variant="destructive"
              label={t('action')}
              onPress={() => setIsConfirming(true)}
            />
          </Footer>
          {isConfirming && <ConfirmDeletionSheet onClose={() => setIsConfirming(false)} />}
        </>
      )}
    </AccountScreen>
  );
}
