import { groupIntoLines, type ListItem } from '@punnet/domain/list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useListStore } from './ListProvider';

/** Deletes items, with a toast that offers to undo it. */
export function useDeleteItems(): (items: ListItem[]) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const { applyChanges } = useListStore();

  return useCallback(
    items => {
      const tombstones = applyChanges(items.map(item => ({ ...item, deleted: true })));
      toast.show({
        message: t('list.removed', { count: groupIntoLines(items).length, name: items[0]?.text }),
        action: {
          label: t('list.undo'),
          onPress: () => applyChanges(tombstones.map(item => ({ ...item, deleted: false }))),
        },
      });
    },
    [applyChanges, toast, t],
  );
}
