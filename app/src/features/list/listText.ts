import { MAX_ITEM_TEXT_LENGTH, MAX_LIST_ITEMS } from '@punnet/domain/list';
import type { TFunction } from 'i18next';

import type { AdditionResult } from './listStore';

export function formatRefusal(
  refusal: NonNullable<AdditionResult['refusal']>,
  t: TFunction,
): string {
  return t(`list.refusals.${refusal}`, {
    maxLength: MAX_ITEM_TEXT_LENGTH,
    maxItems: MAX_LIST_ITEMS,
  });
}
