import { addDays, addMilliseconds, DAY_MS } from '@punnet/domain/calendar';
import { getChainDate } from '@punnet/server/chain/chainDate';
import type { ServerContext } from '@punnet/server/platform/context';
import { getProduct } from '@punnet/server/products/products';
import { grantReward } from '@punnet/server/rewards/rewards';

import { getDemoId } from './demoIds';

const VALIDITY_DAYS = 30;

/** One has expired, and the other is about to. */
const GIFTS = [
  { title: 'A butter croissant', productCode: '5109', ageDays: 70 },
  { title: 'A jar of lavender honey', productCode: '5101', ageDays: 27 },
];

export async function loadDemoRewards(context: ServerContext, memberId: string): Promise<void> {
  for (const { title, productCode, ageDays } of GIFTS) {
    const { imageKey } = await getProduct(context.db, getDemoId('product', productCode));
    await grantReward(context.db, {
      memberId,
      title,
      imageKey,
      kind: 'gift',
      source: 'loyalty',
      isAutomatic: false,
      expiresOn: addDays(getChainDate(context), VALIDITY_DAYS - ageDays),
      createdAt: addMilliseconds(context.clock.now(), -ageDays * DAY_MS),
    });
  }
}
