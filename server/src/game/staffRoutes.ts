import { formatMoney } from '@punnet/domain/format';
import type { GameSettingsInput } from '@punnet/domain/game';
import { officeGameRoutes } from '@punnet/domain/office';

import type { OfficeRouter } from '../office/officeRouter';
import { findGameSettings, saveGameSettings } from './gameSettings';

const RECENT_DAY_COUNT = 7;

function describeSettings(game: GameSettingsInput, currency: string): string {
  if (!game.isEnabled) {
    return 'Closed the game';
  }
  const value = formatMoney(game.voucherValueCents, currency);
  const budget = formatMoney(game.dailyBudgetCents, currency);
  return `Set the game to give ${value} in 1 play of ${game.winOneIn}, up to ${budget} a day`;
}

export function registerGameStaffRoutes(office: OfficeRouter): void {
  const { db, settings } = office.context;

  office.handleRead(officeGameRoutes.get, async () => ({
    settings: (await findGameSettings(db)) ?? null,
    days: await db
      .selectFrom('gameDay')
      .select(['playedOn', 'spentCents'])
      .orderBy('playedOn', 'desc')
      .limit(RECENT_DAY_COUNT)
      .execute(),
  }));

  office.handleWrite(officeGameRoutes.update, async (transaction, { body }) => {
    await saveGameSettings(transaction, body);
    return { response: {}, change: { summary: describeSettings(body, settings.chain.currency) } };
  });
}
