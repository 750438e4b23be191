import { formatMoney } from '@punnet/domain/format';
import type { GameSettingsInput } from '@punnet/domain/game';
import { officeGameRoutes } from '@punnet/domain/office';

import type { OfficeRouter } from '../office/officeRouter';
import { assertRecordVersion, getRecordVersion, lockRecord } from '../office/recordVersions';
import { findGameSettings, saveGameSettings } from './gameSettings';

const RECENT_DAY_COUNT = 7;

function describeSettings(game: GameSettingsInput, currency: string): string {
  const value = formatMoney(game.voucherValueCents, currency);
  const budget = formatMoney(game.dailyBudgetCents, currency);
  const subject = game.isEnabled ? 'Set the game' : 'Closed the game, and set it';
  return `${subject} to give ${value} in 1 play of ${game.winOneIn}, up to ${budget} a day`;
}

export function registerGameStaffRoutes(office: OfficeRouter): void {
  const { db, settings } = office.context;

  office.handleRead(officeGameRoutes.get, async () => {
    const gameSettings = (await findGameSettings(db)) ?? null;
    const days = await db
      .selectFrom('gameDay')
      .select(['playedOn', 'spentCents'])
      .orderBy('playedOn', 'desc')
      .limit(RECENT_DAY_COUNT)
      .execute();
    return { settings: gameSettings, version: getRecordVersion(gameSettings), days };
  });

  office.handleWrite(officeGameRoutes.update, async (transaction, { query, body }) => {
    await lockRecord(transaction, 'game-settings');
    assertRecordVersion((await findGameSettings(transaction)) ?? null, query.version, 'game');
    await saveGameSettings(transaction, body);
    return { response: {}, change: { summary: describeSettings(body, settings.chain.currency) } };
  });
}
