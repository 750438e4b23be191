import { type RawBuilder, sql } from 'kysely';

import { getChainDate } from '../chain/chainDate';
import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { buildRewardInsert } from '../rewards/bulkGrants';
import { buildPointsVoucher, withdrawPointsVouchers } from '../rewards/pointsVouchers';

type LedgerContext = Pick<ServerContext, 'clock' | 'settings'>;

interface NewEntry {
  cardId: string;
  kind: 'adjustment' | 'withdrawal';
  points: number;
  note: string;
}

/**
 * CTEs that apply each row of the CTE `points_change` to its locked card and to the ledger, and
 * turn a full balance into vouchers. `points_change` has at most one row for a card, with the
 * columns card_id, member_id, kind, points, receipt_id, note, new_balance and carried_cents.
 */
export function buildLedgerCtes({
  clock,
  settings: { chain },
}: LedgerContext): RawBuilder<unknown> {
  const now = clock.now();
  const voucher = buildPointsVoucher(chain, now);
  const voucherCost = sql.lit(chain.pointsPerVoucher);
  return sql`
    due_voucher as (
      select card_id, member_id from points_change, generate_series(1, new_balance / ${voucherCost})
    ),
    new_vouchers as (${buildRewardInsert(voucher, sql`due_voucher`)}),
    updated_card as (
      update card
      set points = case when new_balance < 0 then new_balance else new_balance % ${voucherCost} end,
        carried_cents = points_change.carried_cents
      from points_change where card.id = points_change.card_id
    ),
    new_entries as (
      insert into points_entry (card_id, kind, points, receipt_id, note, created_at)
      select *, ${now} from (
        select card_id, kind, points, receipt_id, note from points_change where points <> 0
        union all
        select card_id, 'voucher', -${voucherCost}, null, ${voucher.title} from due_voucher
      ) as entry
    )`;
}

/** A statement of its own, so that the snapshot of the next one holds the locked row version. */
export async function lockCard(
  transaction: Database,
  cardId: string | RawBuilder<string | null>,
): Promise<void> {
  await sql`select from card where id = ${cardId} for no key update`.execute(transaction);
}

/** `transaction` must hold the card's lock. */
async function appendEntry(
  context: LedgerContext,
  transaction: Database,
  { cardId, kind, points, note }: NewEntry,
): Promise<void> {
  await sql`
    with points_change as (
      select id as card_id, member_id, ${kind}::points_entry_kind as kind,
        ${points}::integer as points, null::uuid as receipt_id, ${note}::text as note,
        points + ${points} as new_balance, carried_cents
      from card where id = ${cardId}
    ),
    ${buildLedgerCtes(context)}
    select
  `.execute(transaction);
}

/** Withdraws unspent vouchers for a negative balance. `transaction` must hold the card's lock. */
export async function coverDebt(
  context: LedgerContext,
  transaction: Database,
  cardId: string,
): Promise<void> {
  const { memberId, points } = await transaction
    .selectFrom('card')
    .select(['memberId', 'points'])
    .where('id', '=', cardId)
    .executeTakeFirstOrThrow();
  if (points >= 0) {
    return;
  }

  const today = getChainDate(context);
  const debt = { memberId, debtPoints: -points };
  for (const { title, pointsCost } of await withdrawPointsVouchers(transaction, debt, today)) {
    const entry: NewEntry = { cardId, kind: 'withdrawal', points: pointsCost, note: title };
    await appendEntry(context, transaction, entry);
  }
}

/** Adds or removes points. The member reads `reason` in their history. */
export async function adjustPoints(
  context: LedgerContext,
  transaction: Database,
  { cardId, points, reason }: { cardId: string; points: number; reason: string },
): Promise<void> {
  await lockCard(transaction, cardId);
  await appendEntry(context, transaction, { cardId, kind: 'adjustment', points, note: reason });
  await coverDebt(context, transaction, cardId);
}
