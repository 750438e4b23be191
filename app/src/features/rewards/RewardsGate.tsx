import GiftDrawing from '@punnet/brand/drawings/gift.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '../account/MembersOnly';

export function RewardsGate({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <MembersOnly
      drawing={GiftDrawing}
      title={t('rewards.joinTitle')}
      message={t('rewards.joinMessage')}
    >
      {children}
    </MembersOnly>
  );
}
