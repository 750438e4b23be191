import StopwatchDrawing from '@punnet/brand/drawings/stopwatch.svg';
import StorefrontDrawing from '@punnet/brand/drawings/storefront.svg';
import VoucherDrawing from '@punnet/brand/drawings/voucher.svg';
import type { GameAvailability } from '@punnet/domain/game';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { DrawingSource } from '../../components/Drawing';
import { EmptyState } from '../../components/EmptyState';

type Reason = Exclude<GameAvailability, 'open'>;

const drawings: Record<Reason, DrawingSource> = {
  closed: StorefrontDrawing,
  limitReached: StopwatchDrawing,
  vouchersGone: VoucherDrawing,
};

export function GameUnavailable({ reason }: { reason: Reason }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      drawing={drawings[reason]}
      title={t(`game.unavailable.${reason}.title`)}
      message={t(`game.unavailable.${reason}.message`)}
    >
      <Button label={t('game.done')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
