import { getOpeningStatus, type OpeningStatus, type StoreSchedule } from '@punnet/domain/stores';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useServerTime } from '../../services/useServerTime';

export function formatOpeningStatus(status: OpeningStatus, t: TFunction): string {
  switch (status.kind) {
    case 'open':
      return status.closesAt ? t('stores.openUntil', { time: status.closesAt }) : t('stores.open');
    case 'opensLater':
      return t('stores.opensAt', { time: status.opensAt });
    case 'closedToday':
      return t('stores.closedToday');
  }
}

export function useOpeningStatus(store: StoreSchedule): OpeningStatus {
  return getOpeningStatus(store, useServerTime());
}

export function OpeningStatusText({ status }: { status: OpeningStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="smallStrong" color={status.kind === 'open' ? 'good' : 'brandText'}>
      {formatOpeningStatus(status, t)}
    </Text>
  );
}
