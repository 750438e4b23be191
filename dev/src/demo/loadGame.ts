import { findGameSettings, saveGameSettings } from '@punnet/server/game/gameSettings';
import type { ServerContext } from '@punnet/server/platform/context';

export async function loadDemoGame({ db }: ServerContext): Promise<void> {
  if (await findGameSettings(db)) {
    return;
  }
  await saveGameSettings(db, {
    isEnabled: true,
    winOneIn: 5,
    voucherValueCents: 200,
    voucherValidityDays: 14,
    dailyBudgetCents: 100_000,
  });
}
