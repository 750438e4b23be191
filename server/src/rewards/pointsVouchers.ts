import { addDays, getLocalDate } from '@punnet/domain/calendar';
import type { ChainSettings } from '@punnet/domain/chain';
import { formatFaceValue } from '@punnet/domain/points';
import { type NotNull, sql } from 'kysely';
import times from 'lodash/times.js';

import type { Database } from '../platform/database/connection';
import type { NewReward } from './rewards';

interface PointsVoucher {
  title: string;
  pointsCost: number;
}

interface VoucherBatch {
  memberId: string;
  voucherCount: number;
}

export function grantPointsVouchers(
  transaction: Database,
  { memberId, voucherCount }: VoucherBatch,
  chain: ChainSettings,
  now: Date,
): Promise<PointsVoucher[]> {
  const voucher: NewReward = {
    memberId,
    title: `${formatFaceValue(chain.voucherValueCents, chain.currency)} voucher`,
    kind: 'voucher',
    source: 'loyalty',
    valueCents: chain.voucherValueCents,
    pointsCost: chain.pointsPerVoucher,
    isAutomatic: true,
    expiresOn: addDays(getLocalDate(now, chain.timeZone), chain.voucherValidityDays),
    createdAt: now,
  };
  return transaction
    .insertInto('reward')
    .values(times(voucherCount, () => voucher))
    .returning(['title', 'pointsCost'])
    .$narrowType<{ pointsCost: NotNull }>()
    .execute();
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
