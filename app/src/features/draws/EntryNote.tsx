import type { Draw } from '@punnet/domain/draws';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useIsOnline } from '../../libs/network';

/** Goes beside a button that enters: what entering accepts, or why it is disabled. */
export function EntryNote({ draw }: { draw: Draw }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Text variant="small" color="muted" align="center">
      {isOnline ? t('draws.acceptRules', { age: draw.minimumAge }) : t('draws.offlineMessage')}
    </Text>
  );
}
