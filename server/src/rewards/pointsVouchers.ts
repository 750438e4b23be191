import { addDays, getLocalDate } from '@punnet/domain/calendar';
import type { ChainSettings } from '@punnet/domain/chain';
import { formatFaceValue } from '@punnet/domain/points';
import type { NotNull } from 'kysely';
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

/** Deletes up to `voucherCount` unspent points vouchers, newest first, expired ones included. */
export function withdrawPointsVouchers(
  transaction: Database,
  { memberId, voucherCount }: VoucherBatch,
): Promise<PointsVoucher[]> {
  return transaction
    .with('unspent', query =>
      query
        .selectFrom('reward')
        .select('id')
        .where('memberId', '=', memberId)
        .where('pointsCost', 'is not', null)
        .where('usedAt', 'is', null)
        .orderBy('createdAt', 'desc')
        .limit(voucherCount)
        .forUpdate(),
    )
    .deleteFrom('reward')
    .using('unspent')
    .whereRef('reward.id', '=', 'unspent.id')
    .returning(['title', 'pointsCost'])
    .$narrowType<{ pointsCost: NotNull }>()
    .execute();
}
