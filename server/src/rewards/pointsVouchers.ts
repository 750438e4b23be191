import { addDays, getLocalDate } from '@punnet/domain/calendar';
import type { ChainSettings } from '@punnet/domain/chain';
import { formatFaceValue } from '@punnet/domain/points';
import { type NotNull, sql } from 'kysely';

import type { Database } from '../platform/database/connection';
import type { SharedReward } from './bulkGrants';

interface PointsVoucher {
  title: string;
  pointsCost: number;
}

export function buildPointsVoucher(chain: ChainSettings, now: Date): SharedReward {
  return {
    title: `${formatFaceValue(chain.voucherValueCents, chain.currency)} voucher`,
    kind: 'voucher',
    source: 'loyalty',
    valueCents: chain.voucherValueCents,
    pointsCost: chain.pointsPerVoucher,
    isAutomatic: true,
    imageKey: null,
    expiresOn: addDays(getLocalDate(now, chain.timeZone), chain.voucherValidityDays),
    createdAt: now,
  };
}

/**
 * Takes back unspent points vouchers, newest first, to cover `debtPoints`. Each result holds the
 * points that it gives back. An expired voucher gives no more than the debt, so that a small refund
 * cannot revive its points.
 */
export async function withdrawPointsVouchers(
  transaction: Database,
  { memberId, debtPoints }: { memberId: string; debtPoints: number },
  today: string,
): Promise<PointsVoucher[]> {
  const unspentVouchers = await transaction
    .selectFrom('reward')
    .select(['id', 'title', 'pointsCost', 'expiresOn'])
    .where('memberId', '=', memberId)
    .where('pointsCost', 'is not', null)
    .where('usedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .forUpdate()
    .$narrowType<{ pointsCost: NotNull }>()
    .execute();

  const withdrawals: PointsVoucher[] = [];
  const deletedIds: string[] = [];
  let remainingPoints = debtPoints;
  for (const { id, title, pointsCost, expiresOn } of unspentVouchers) {
    if (remainingPoints <= 0) {
      break;
    }
    if (expiresOn < today && pointsCost > remainingPoints) {
      withdrawals.push({ title, pointsCost: remainingPoints });
      await transaction
        .updateTable('reward')
        .set({ pointsCost: pointsCost - remainingPoints })
        .where('id', '=', id)
        .execute();
    } else {
      withdrawals.push({ title, pointsCost });
      deletedIds.push(id);
    }
    remainingPoints -= pointsCost;
  }

  await transaction
    .deleteFrom('reward')
    .where(sql<boolean>`id = any(${deletedIds})`)
    .execute();
  return withdrawals;
}
