import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs } from '../../components/FilterTabs';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { useDraws } from '../../features/draws/useDraws';
import { CurrentDraws } from './CurrentDraws';
import { PastDraws } from './PastDraws';

export function DrawsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDraws();
  const [tab, setTab] = useState<'current' | 'past'>('current');
  const tabOptions = [
    { value: 'current', label: t('draws.currentTab') },
    { value: 'past', label: t('draws.pastTab') },
  ] as const;

  return (
    <Screen toolbar={<Toolbar title={t('draws.title')} />}>
      <FilterTabs options={tabOptions} value={tab} onChange={setTab} />
      <QueryView query={query} skeleton={<ListSkeleton rowHeight={88} />}>
        {page => (
          <ScrollBody key={tab} onRefresh={query.refetch}>
            {tab === 'current' ? <CurrentDraws {...page} /> : <PastDraws {...page} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
