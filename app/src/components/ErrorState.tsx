import OfflineDrawing from '@punnet/brand/drawings/cloud-offline.svg';
import WarningDrawing from '@punnet/brand/drawings/warning.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../libs/apiError';
import { useIsOnline } from '../libs/network';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Panel } from './Panel';
import { Text } from './Text';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** For one section of a screen. */
  isInline?: boolean;
}

export function ErrorState({ error, onRetry, isInline = false }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const message = isOnline ? getErrorMessage(error, t) : t('common.offlineMessage');
  const retryButton = (
    <Button variant="outline" isCompact={isInline} label={t('common.retry')} onPress={onRetry} />
  );

  if (isInline) {
    return (
      <Panel>
        <Text color="muted" align="center">
          {message}
        </Text>
        {retryButton}
      </Panel>
    );
  }
  return (
    <EmptyState
      drawing={isOnline ? WarningDrawing : OfflineDrawing}
      title={isOnline ? t('common.errorTitle') : t('common.offlineTitle')}
      message={message}
    >
      {retryButton}
    </EmptyState>
  );
}
