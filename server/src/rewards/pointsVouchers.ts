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

/** Deletes unspent points vouchers, newest first, expired ones included, to cover `debtPoints`. */
export async function withdrawPointsVouchers(
  transaction: Database,
  { memberId, debtPoints }: { memberId: string; debtPoints: number },
): Promise<PointsVoucher[]> {
  const unspentVouchers = await transaction
    .selectFrom('reward')
    .select(['id', 'title', 'pointsCost'])
    .where('memberId', '=', memberId)
    .where('pointsCost', 'is not', null)
    .where('usedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .forUpdate()
    .$narrowType<{ pointsCost: NotNull }>()
    .execute();

  const vouchers = [];
  let coveredPoints = 0;
  for (const voucher of unspentVouchers) {
    if (coveredPoints < debtPoints) {
      vouchers.push(voucher);
      coveredPoints += voucher.pointsCost;
    }
  }

  const voucherIds = vouchers.map(voucher => voucher.id);
  await transaction
    .deleteFrom('reward')
    .where(sql<boolean>`id = any(${voucherIds})`)
    .execute();
  return vouchers;
}
