import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationGuard } from '../../components/NavigationGuard';

export function DiscardChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationGuard
      isActive={isDirty}
      title={t('profile.discardTitle')}
      leaveLabel={t('profile.discard')}
      stayLabel={t('profile.keepEditing')}
    />
  );
}
