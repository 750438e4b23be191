import { type RawBuilder, sql } from 'kysely';

import { selectCardIdByNumber } from '../card/cards';

// Fragments of the one statement that posts receipts.

/**
 * The CTE `earning`, which locks the card of each row of the CTE `sale` and works out what the sale
 * adds to it. It has no row for a card that is unknown, blocked or in use by another transaction, and
 * at most one for any other, because a statement can update a row only once. Rounding down keeps the
 * carried cents from going negative.
 */
export function buildEarningCte(centsPerPoint: number): RawBuilder<unknown> {
  return sql`
    locked_card as (
      select sale.id as receipt_id, card.*
      from sale, lateral (
        select card.id, card.member_id, card.points, card.carried_cents + sale.goods_cents as cents
        from card
        where card.id = ${selectCardIdByNumber(sql`sale.card_number`)}
          -- Deleting an account also blocks its card.
          and card.status = 'active'
          -- False for a card changed since this statement's snapshot. Updating it would go through
          -- its old row version, and could deadlock with a transaction that waits there.
          and card.ctid = (select ctid from card as snapshot_card where snapshot_card.id = card.id)
        for no key update of card skip locked
      ) as card
    ),
    earning as (
      select distinct on (id) id as card_id, receipt_id, member_id, points_earned,
        points + points_earned as new_balance,
        cents - points_earned * ${centsPerPoint} as carried_cents
      from locked_card, cast(floor(cents::numeric / ${centsPerPoint}) as integer) points_earned
    )`;
}

/** The input of `buildLedgerCtes`: the `earning` of each row of the CTE `new_receipt`. */
export const RECEIPT_POINTS_CHANGE_CTE = sql`
  points_change as (
    select card_id, member_id, 'receipt'::points_entry_kind as kind, points_earned as points,
      receipt_id, null as note, new_balance, carried_cents
    from earning join new_receipt on new_receipt.id = earning.receipt_id
  )`;
