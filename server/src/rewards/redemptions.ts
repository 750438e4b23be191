import type { Reward } from '@punnet/domain/rewards';
import type { RedemptionRequest } from '@punnet/domain/till';
import { sql } from 'kysely';

import { getScannedMemberId } from '../card/scans';
import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { mapRewardRow } from './rewards';

interface Sale {
  storeId: string;
  reference: string;
  isCancelled: boolean;
}

/** Records a sale and locks its row. A sale that has been cancelled stays so. */
function upsertSale(transaction: Database, sale: Sale): Promise<Sale & { id: string }> {
  return transaction
    .insertInto('tillSale')
    .values(sale)
    .onConflict(conflict =>
      conflict
        .columns(['storeId', 'reference'])
        .doUpdateSet({ isCancelled: sql`till_sale.is_cancelled or excluded.is_cancelled` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

function assertRewardAvailable({ status }: Reward): void {
  if (status === 'used') {
    throw new HttpError(409, 'reward_spent', 'This reward has already been used.', 'rewardId');
  }
  if (status === 'expired') {
    throw new HttpError(422, 'reward_expired', 'This reward has expired.', 'rewardId');
  }
}

export function redeemReward(
  context: ServerContext,
  storeId: string,
  { scanId, rewardId, reference }: RedemptionRequest,
): Promise<{ reward: Reward; isRepeat: boolean }> {
  const now = context.clock.now();
  const today = getChainDate(context);

  return context.db.transaction().execute(async transaction => {
    const sale = await upsertSale(transaction, { storeId, reference, isCancelled: false });
    if (sale.isCancelled) {
      throw new HttpError(409, 'sale_cancelled', 'This sale has been cancelled.', 'reference');
    }

    const row = await transaction
      .selectFrom('reward')
      .selectAll()
      .where('id', '=', rewardId)
      .forUpdate()
      .executeTakeFirst();
    // Checked before the scan, which may have expired or been replaced since the first attempt.
    if (row?.saleId === sale.id) {
      return { reward: mapRewardRow(row, today), isRepeat: true };
    }

    const memberId = await getScannedMemberId(transaction, { scanId, storeId }, now);
    if (row?.memberId !== memberId) {
      throw new HttpError(422, 'unknown_reward', 'This card has no such reward.', 'rewardId');
    }
    assertRewardAvailable(mapRewardRow(row, today));

    const redemption = { usedAt: now, saleId: sale.id };
    await transaction.updateTable('reward').set(redemption).where('id', '=', rewardId).execute();
    return { reward: mapRewardRow({ ...row, ...redemption }, today), isRepeat: false };
  });
}

/**
 * Gives back a sale's rewards, and refuses its redemptions that are still on their way. Returns the
 * ids of the owners' cards, which `transaction` then has locked.
 */
export async function cancelRedemptions(
  transaction: Database,
  storeId: string,
  reference: string,
): Promise<string[]> {
  const sale = await upsertSale(transaction, { storeId, reference, isCancelled: true });
  // Cards are locked before rewards, as a refund locks them.
  const cards = await transaction
    .selectFrom('card')
    .select('id')
    .where('memberId', 'in', eb =>
      eb.selectFrom('reward').select('reward.memberId').where('saleId', '=', sale.id),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transaction
    .updateTable('reward')
    .set({ usedAt: null, saleId: null })
    .where('saleId', '=', sale.id)
    .execute();
  return cards.map(card => card.id);
}
