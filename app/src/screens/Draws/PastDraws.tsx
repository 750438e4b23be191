import TrophyDrawing from '@punnet/brand/drawings/trophy.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SkeletonBlock } from '../../components/Skeleton';
import { DrawCard } from '../../features/draws/DrawCard';
import { type DrawPage, useDraws } from '../../features/draws/useDraws';

/** The drawn draws of one page, followed on request by the next page. */
function PastDrawPage({ cursor }: { cursor?: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDraws(cursor);
  const [isNextPageShown, setIsNextPageShown] = useState(false);

  return (
    <QueryView isInline query={query} skeleton={<SkeletonBlock height={88} />}>
      {({ items, nextCursor }) => (
        <>
          {items
            .filter(({ draw }) => draw.status === 'drawn')
            .map(item => (
              <DrawCard key={item.draw.id} {...item} />
            ))}
          {nextCursor && isNextPageShown && <PastDrawPage cursor={nextCursor} />}
          {nextCursor && !isNextPageShown && (
            <Button
              variant="outline"
              label={t('draws.showEarlier')}
              onPress={() => setIsNextPageShown(true)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export function PastDraws({ items, nextCursor }: DrawPage): ReactNode {
  const { t } = useTranslation();
  if (nextCursor || items.some(({ draw }) => draw.status === 'drawn')) {
    return <PastDrawPage />;
  }
  return (
    <EmptyState
      drawing={TrophyDrawing}
      title={t('draws.noHistoryTitle')}
      message={t('draws.noHistoryMessage')}
    />
  );
}
