import type { GameSettingsInput } from '@punnet/domain/game';

import { saveGameSettings } from '../src/game/gameSettings';
import type { Server } from '../src/server';

/** Odds at which no test will see a win. */
export const LOSING_ODDS = { winOneIn: 2_000_000_000 };

/** Opens the game. By default every play wins 2.00. */
export function setUpTestGame(
  { context }: Server,
  overrides: Partial<GameSettingsInput> = {},
): Promise<void> {
  return saveGameSettings(context.db, {
    isEnabled: true,
    winOneIn: 1,
    voucherValueCents: 200,
    voucherValidityDays: 14,
    dailyBudgetCents: 100_000,
    ...overrides,
  });
}
