import { type RawBuilder, sql } from 'kysely';

import { selectCardIdByNumber } from '../card/cards';

// Fragments of the one statement that posts a receipt.

interface Payment {
  cardNumber: string;
  goodsCents: number;
  centsPerPoint: number;
}

/**
 * The CTE `earning`, which locks the card and works out what a payment adds to it. It has no row
 * for an unknown or blocked card. Rounding down keeps the carried cents from going negative.
 */
export function buildEarningCte({
  cardNumber,
  goodsCents,
  centsPerPoint,
}: Payment): RawBuilder<unknown> {
  return sql`
    locked_card as (
      select card.id, card.member_id, card.points, card.carried_cents + ${goodsCents} as cents
      from card join member on member.id = card.member_id
      where card.id = ${selectCardIdByNumber(cardNumber)}
        and card.status = 'active'
        and member.deletion_requested_at is null
      for no key update of card
    ),
    earning as (
      select id as card_id, member_id, points_earned,
        points + points_earned as new_balance,
        cents - points_earned * ${centsPerPoint} as carried_cents
      from locked_card, cast(floor(cents::numeric / ${centsPerPoint}) as integer) points_earned
    )`;
}

/** CTEs that apply `earning` to the card and the ledger, if the CTE `new_receipt` has a row. */
export const RECORD_EARNING_CTES = sql`
  updated_card as (
    update card set points = earning.new_balance, carried_cents = earning.carried_cents
    from earning, new_receipt
    where card.id = earning.card_id
  ),
  new_entry as (
    insert into points_entry (card_id, kind, points, receipt_id, created_at)
    select earning.card_id, 'receipt', earning.points_earned, new_receipt.id, new_receipt.received_at
    from earning, new_receipt
    where earning.points_earned <> 0
  )`;
