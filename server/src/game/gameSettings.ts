import type { GameSettingsInput } from '@punnet/domain/game';

import type { Database } from '../platform/database/connection';

/** Undefined until an editor has set the game up. */
export function findGameSettings(db: Database): Promise<GameSettingsInput | undefined> {
  return db
    .selectFrom('gameSettings')
    .select(['isEnabled', 'winOneIn', 'dailyBudgetCents'])
    .select(['voucherValueCents', 'voucherValidityDays'])
    .executeTakeFirst();
}

/** Applies from the next play. Vouchers already won today count against the new budget. */
export async function saveGameSettings(db: Database, settings: GameSettingsInput): Promise<void> {
  await db
    .insertInto('gameSettings')
    .values(settings)
    .onConflict(conflict => conflict.column('isSingleton').doUpdateSet(settings))
    .execute();
}
