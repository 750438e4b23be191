import { getBasketValueCents } from '@punnet/domain/draws';
import { formatNumber } from '@punnet/domain/format';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '../../components/Fact';
import { Figures } from '../../components/Figures';
import { Column } from '../../components/Stack';
import { formatTimeUntil } from '../../features/draws/drawText';
import type { DrawWithEntry } from '../../features/draws/useDraws';
import { useChain } from '../../services/useChain';
import { useServerTime } from '../../services/useServerTime';

export function DrawFigures({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useChain();
  const now = useServerTime();
  const { status, entryCount, winnerCount } = draw;

  const figures = compact([
    status === 'upcoming' && {
      value: formatTimeUntil(draw.opensAt, now, t),
      label: t('draws.figures.timeToOpening'),
    },
    status === 'open' && {
      value: formatTimeUntil(draw.closesAt, now, t),
      label: t('draws.figures.timeLeft'),
    },
    status !== 'upcoming' && {
      value: formatNumber(entryCount),
      label: t('draws.figures.entries', { count: entryCount }),
    },
    draw.contest && entry
      ? {
          value: formatMoney(getBasketValueCents(entry.basket)),
          label: t('draws.figures.basketValue'),
        }
      : {
          value: formatNumber(winnerCount),
          label: t('draws.figures.prizes', { count: winnerCount }),
        },
  ]);
  return <Figures figures={figures} />;
}

export function DrawFacts({ draw, entry }: DrawWithEntry): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useChain();
  const navigation = useNavigation();
  const hasClosed = draw.status === 'closed' || draw.status === 'drawn';

  return (
    <Column gap="md">
      {hasClosed && <Fact icon="gift-outline" label={t('draws.facts.prize')} value={draw.prize} />}
      {entry?.storeName && (
        <Fact icon="storefront-outline" label={t('draws.facts.store')} value={entry.storeName} />
      )}
      {entry && (
        <Fact icon="ticket-outline" label={t('draws.facts.ticket')} value={entry.ticketCode} />
      )}
      {draw.status === 'upcoming' && (
        <Fact
          icon="time-outline"
          label={t('draws.facts.opens')}
          value={formatInstant(draw.opensAt, 'weekdayDayMonthTime')}
        />
      )}
      <Fact
        icon="calendar-outline"
        label={hasClosed ? t('draws.facts.closed') : t('draws.facts.closes')}
        value={formatInstant(draw.closesAt, hasClosed ? 'dayMonthYearTime' : 'weekdayDayMonthTime')}
      />
      <Fact
        icon="shield-checkmark-outline"
        label={t('draws.facts.rulesLabel')}
        value={t('draws.facts.rulesLink')}
        onPress={() => navigation.navigate('DrawRules', { drawId: draw.id })}
      />
    </Column>
  );
}
