import type { ListItemDraft } from '@punnet/domain/list';
import noop from 'lodash/noop';

export function useAddToList(): (drafts: ListItemDraft[]) => void {
  return noop;
}
