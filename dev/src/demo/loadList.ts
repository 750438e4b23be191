import { syncList } from '@punnet/server/list/listItems';
import type { ServerContext } from '@punnet/server/platform/context';

import { getDemoId } from './demoIds';

/** Older than any edit, so that loading the demo again undoes none. */
const DEMO_UPDATED_AT = '2020-01-01T00:00:00.000Z';

const recipeId = getDemoId('recipe', 'Prawn and chard rice');

const demoItems = [
  { code: '4586', text: 'Chard', qty: '450 g', checked: false, recipeId },
  { code: '5102', text: 'Paella rice', qty: '450 g', checked: false, recipeId },
  { code: '4450', text: 'Clementines', qty: '1 kg', checked: false },
  { code: '4033', text: 'Unwaxed lemons', qty: '2', checked: false },
  { code: '5107', text: 'Dark chocolate', qty: null, checked: false },
  { code: '5103', text: 'Eggs', qty: '6', checked: true },
  { code: '5104', text: 'Butter', qty: '250 g', checked: true },
];

export async function loadDemoList(context: ServerContext, memberId: string): Promise<void> {
  const items = demoItems.map(({ code, ...item }) => ({
    ...item,
    id: getDemoId('list-item', code),
    productId: getDemoId('product', code),
    recipeId: item.recipeId ?? null,
    deleted: false,
    updatedAt: DEMO_UPDATED_AT,
  }));
  await syncList(context, memberId, items);
}
