import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Headline } from '../../components/Headline';
import { Column, Row } from '../../components/Stack';
import type { DrawWithEntry } from '../../features/draws/useDraws';
import { useChain } from '../../services/useChain';

function useHeadline({ draw, entry }: DrawWithEntry): { title: string; message: string } {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useChain();
  const { contest, winnerCount: count } = draw;

  if (entry && entry.outcome !== 'pending') {
    const deadline = entry.claimBy ? formatInstant(entry.claimBy, 'weekdayDayMonthTime') : '';
    return {
      title: t(`draws.headline.${entry.outcome}Title`),
      message: t(`draws.headline.${entry.outcome}Message`, { deadline }),
    };
  }
  if (draw.status === 'closed') {
    return { title: t('draws.headline.closedTitle'), message: t('draws.headline.closedMessage') };
  }
  if (!contest || draw.status === 'drawn') {
    return { title: draw.prize, message: draw.description };
  }
  if (entry) {
    const date = formatInstant(draw.closesAt, 'weekdayDayMonth');
    return {
      title: t('draws.headline.basketEnteredTitle'),
      message: t('draws.headline.basketEnteredMessage', { count, date }),
    };
  }
  const limits = { slotCount: contest.slotCount, valueLimit: formatMoney(contest.valueLimitCents) };
  return {
    title: draw.prize,
    message: `${t('draws.headline.contestMessage', { count, ...limits })} ${draw.description}`,
  };
}

export function DrawHeadline(item: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const headline = useHeadline(item);
  return (
    <Column gap="sm">
      <Row wrap gap="sm">
        <Chip label={t(`draws.kinds.${item.draw.kind}`)} />
        {item.draw.status === 'drawn' && <Chip tone="neutral" label={t('draws.drawn')} />}
      </Row>
      <Headline {...headline} />
    </Column>
  );
}
