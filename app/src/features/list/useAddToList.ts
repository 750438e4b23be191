import { type ListItemDraft, MAX_ITEM_TEXT_LENGTH } from '@punnet/domain/list';
import truncate from 'lodash/truncate';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useListStore } from './ListProvider';
import { formatRefusal } from './listText';

/** The shopper cannot shorten a name that an editor or a till wrote. */
function truncateDraft(draft: ListItemDraft): ListItemDraft {
  return { ...draft, text: truncate(draft.text, { length: MAX_ITEM_TEXT_LENGTH, omission: '…' }) };
}

/** Merges drafts into the list, and confirms or refuses with a toast. */
export function useAddToList(): (drafts: ListItemDraft[]) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const { addDrafts } = useListStore();

  return useCallback(
    drafts => {
      const { items, refusal } = addDrafts(drafts.map(truncateDraft));
      const message = refusal
        ? formatRefusal(refusal, t)
        : t('list.added', { count: items.length, name: items[0]?.text });
      toast.show({ message });
    },
    [addDrafts, toast, t],
  );
}
