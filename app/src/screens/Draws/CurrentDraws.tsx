import StopwatchDrawing from '@punnet/brand/drawings/stopwatch.svg';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { DrawBanner } from '../../features/draws/DrawBanner';
import { DrawCard } from '../../features/draws/DrawCard';
import type { DrawPage } from '../../features/draws/useDraws';
import { WonPrizeBanners } from '../../features/draws/WonPrizeBanners';

export function CurrentDraws({ items }: DrawPage): ReactNode {
  const { t } = useTranslation();
  const undrawnItems = sortBy(
    items.filter(({ draw }) => draw.status !== 'drawn'),
    ({ draw }) => draw.closesAt,
    ({ draw }) => draw.kind,
  );
  const [upcomingItems, openedItems] = partition(
    undrawnItems,
    ({ draw }) => draw.status === 'upcoming',
  );

  return (
    <>
      <WonPrizeBanners />
      {openedItems.map(item => (
        <DrawBanner key={item.draw.id} {...item} />
      ))}
      {upcomingItems.length > 0 && (
        <Text role="heading" variant="heading">
          {t('draws.upcomingTitle')}
        </Text>
      )}
      {upcomingItems.map(item => (
        <DrawCard key={item.draw.id} {...item} />
      ))}
      {undrawnItems.length === 0 && (
        <EmptyState
          drawing={StopwatchDrawing}
          title={t('draws.noneOpenTitle')}
          message={t('draws.noneOpenMessage')}
        />
      )}
    </>
  );
}
