import CakeDrawing from '@punnet/brand/drawings/cake.svg';
import ConfettiDrawing from '@punnet/brand/drawings/confetti.svg';
import GiftDrawing from '@punnet/brand/drawings/gift.svg';
import { getYear } from '@punnet/domain/calendar';
import { formatDate } from '@punnet/domain/format';
import { giftRoutes, type GiftTrigger, type UpcomingGift } from '@punnet/domain/gifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Drawing, type DrawingSource } from '../../components/Drawing';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useApiQuery } from '../../services/apiQueries';
import { useChainToday } from '../../services/useServerTime';

const triggerDrawings: Record<GiftTrigger, DrawingSource> = {
  firstPurchase: ConfettiDrawing,
  anniversary: CakeDrawing,
  date: GiftDrawing,
};

function formatGiftDate(date: string, today: string): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'dayMonthYear');
}

function GiftPanel({ gift, today }: { gift: UpcomingGift; today: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel accessible>
      <Row gap="md">
        <Drawing source={triggerDrawings[gift.trigger]} width={44} />
        <Column fill>
          <Text variant="label">{gift.name}</Text>
          <Text variant="small" color="muted">
            {gift.date
              ? t('game.gifts.onDate', { date: formatGiftDate(gift.date, today) })
              : t('game.gifts.onFirstPurchase')}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}

/** One panel for each gift that the member has coming. Goes inside a Column. */
export function UpcomingGifts(): ReactNode {
  const today = useChainToday();
  const gifts = useApiQuery(giftRoutes.listUpcomingGifts, {}).data?.items ?? [];
  // The phone's copy may hold gifts that have arrived since it was saved.
  return gifts
    .filter(gift => gift.date === null || gift.date > today)
    .map(gift => <GiftPanel key={gift.id} gift={gift} today={today} />);
}
