import { getLocalDate } from '@punnet/domain/calendar';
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
    .with('updatedCard', query =>
      query
        .updateTable('card')
        .set(eb => ({ points: eb('points', '+', sumBy(entries, 'points')) }))
        .where('id', '=', cardId),
    )
    .insertInto('pointsEntry')
    .values(entries.map(entry => ({ ...entry, cardId, createdAt: now })))
    .execute();
}

/**
 * Covers a negative balance by withdrawing unspent vouchers, and turns a full one into vouchers.
 * `transaction` must hold the card's lock.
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

  const entries: NewEntry[] = [];
  if (points < 0) {
    const debt = { memberId, debtPoints: -points };
    const vouchers = await withdrawPointsVouchers(
      transaction,
      debt,
      getLocalDate(now, chain.timeZone),
    );
    for (const { title, pointsCost } of vouchers) {
      entries.push({ kind: 'withdrawal', points: pointsCost, note: title });
    }
  }

  // A withdrawn voucher may have cost more points than `chain.pointsPerVoucher` is now.
  const balance = points + sumBy(entries, 'points');
  if (balance >= chain.pointsPerVoucher) {
    const voucherCount = Math.floor(balance / chain.pointsPerVoucher);
    const vouchers = await grantPointsVouchers(transaction, { memberId, voucherCount }, chain, now);
    for (const { title, pointsCost } of vouchers) {
      entries.push({ kind: 'voucher', points: -pointsCost, note: title });
    }
  }
  await appendEntries(transaction, cardId, entries, now);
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
