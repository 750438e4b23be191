import type { PointsEntry } from '@punnet/domain/points';
import sumBy from 'lodash/sumBy.js';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { grantPointsVouchers, withdrawPointsVouchers } from '../rewards/pointsVouchers';

type LedgerContext = Pick<ServerContext, 'clock' | 'settings'>;

interface NewEntry extends Pick<PointsEntry, 'kind' | 'points'> {
  note: string;
}

async function appendEntries(
  transaction: Database,
  cardId: string,
  entries: NewEntry[],
  now: Date,
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  await transaction
    .updateTable('card')
    .set(eb => ({ points: eb('points', '+', sumBy(entries, 'points')) }))
    .where('id', '=', cardId)
    .execute();
  await transaction
    .insertInto('pointsEntry')
    .values(entries.map(entry => ({ ...entry, cardId, createdAt: now })))
    .execute();
}

/**
 * Turns a full balance into vouchers, or covers a negative one by withdrawing unspent vouchers.
 * `transaction` must have updated the card, and so hold its lock.
 */
export async function settleBalance(
  { clock, settings: { chain } }: LedgerContext,
  transaction: Database,
  cardId: string,
): Promise<void> {
  const now = clock.now();
  const { memberId, points } = await transaction
    .selectFrom('card')
    .select(['memberId', 'points'])
    .where('id', '=', cardId)
    .executeTakeFirstOrThrow();

  if (points >= chain.pointsPerVoucher) {
    const voucherCount = Math.floor(points / chain.pointsPerVoucher);
    const vouchers = await grantPointsVouchers(transaction, { memberId, voucherCount }, chain, now);
    const entries = vouchers.map(({ title, pointsCost }): NewEntry => ({
      kind: 'voucher',
      points: -pointsCost,
      note: title,
    }));
    await appendEntries(transaction, cardId, entries, now);
  } else if (points < 0) {
    const voucherCount = Math.ceil(-points / chain.pointsPerVoucher);
    const vouchers = await withdrawPointsVouchers(transaction, { memberId, voucherCount });
    const entries = vouchers.map(({ title, pointsCost }): NewEntry => ({
      kind: 'withdrawal',
      points: pointsCost,
      note: title,
    }));
    await appendEntries(transaction, cardId, entries, now);
  }
}

/** Adds or removes points. The member reads `reason` in their history. */
export async function adjustPoints(
  context: LedgerContext,
  transaction: Database,
  { cardId, points, reason }: { cardId: string; points: number; reason: string },
): Promise<void> {
  const entry: NewEntry = { kind: 'adjustment', points, note: reason };
  await appendEntries(transaction, cardId, [entry], context.clock.now());
  await settleBalance(context, transaction, cardId);
}
