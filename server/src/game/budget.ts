import type { GameSettingsInput } from '@punnet/domain/game';
import { sql } from 'kysely';

import type { Database } from '../platform/database/connection';

export async function hasVouchersLeft(
  db: Database,
  { voucherValueCents, dailyBudgetCents }: GameSettingsInput,
  playedOn: string,
): Promise<boolean> {
  const day = await db
    .selectFrom('gameDay')
    .select('spentCents')
    .where('playedOn', '=', playedOn)
    .executeTakeFirst();
  return (day?.spentCents ?? 0) + voucherValueCents <= dailyBudgetCents;
}

/** Charges one voucher to the day's budget. Returns false if the budget cannot cover it. */
export async function reserveVoucher(
  transaction: Database,
  { voucherValueCents, dailyBudgetCents }: GameSettingsInput,
  playedOn: string,
): Promise<boolean> {
  const spentCents = sql<number>`game_day.spent_cents + excluded.spent_cents`;
  const day = await transaction
    .insertInto('gameDay')
    .values({ playedOn, spentCents: voucherValueCents })
    .onConflict(conflict =>
      conflict
        .column('playedOn')
        .doUpdateSet({ spentCents })
        .where(spentCents, '<=', dailyBudgetCents),
    )
    .returning('playedOn')
    .executeTakeFirst();
  return day !== undefined;
}
