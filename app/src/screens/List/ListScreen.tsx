import WarningDrawing from '@punnet/brand/drawings/warning.svg';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { TabToolbar } from '../../components/Toolbar';
import { useListState, useListStore } from '../../features/list/ListProvider';
import { LIST_SYNC_INTERVAL_MS } from '../../features/list/useListSync';
import { useIsOnline } from '../../libs/network';
import { useActiveEffect } from '../../services/useActiveEffect';
import { AddItemField } from './AddItemField';
import { ListLines } from './ListLines';

/** Picks up what another phone changes while the list is on screen. */
function useListPolling(): void {
  const { sync } = useListStore();
  const isOnline = useIsOnline();
  useActiveEffect(
    useCallback(() => {
      if (!isOnline) {
        return;
      }
      void sync();
      const timer = setInterval(() => void sync(), LIST_SYNC_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [sync, isOnline]),
  );
}

function ListEditor(): ReactNode {
  const [addedItemId, setAddedItemId] = useState<string>();
  useListPolling();
  return (
    <>
      <AddItemField onAdded={setAddedItemId} />
      <ListLines scrollTargetId={addedItemId} onScrolled={() => setAddedItemId(undefined)} />
    </>
  );
}

export function ListScreen(): ReactNode {
  const { t } = useTranslation();
  const { load } = useListStore();
  const status = useListState(state => state.status);

  return (
    <Screen
      toolbar={<TabToolbar title={t('list.title')} />}
      offlineMessage={t('list.offlineBanner')}
    >
      {status === 'loading' && <ListSkeleton rowHeight={48} />}
      {status === 'ready' && <ListEditor />}
      {status === 'unreadable' && (
        <EmptyState
          drawing={WarningDrawing}
          title={t('list.unreadableTitle')}
          message={t('list.unreadableMessage')}
        >
          <Button variant="outline" label={t('common.retry')} onPress={() => void load()} />
        </EmptyState>
      )}
    </Screen>
  );
}
