import { randomInt } from 'node:crypto';

import { addDays, getLocalDate } from '@punnet/domain/calendar';
import {
  type GameSession,
  type GameSettingsInput,
  generateCrates,
  PLAYS_PER_DAY,
} from '@punnet/domain/game';
import { formatFaceValue } from '@punnet/domain/points';
import type { Selectable } from 'kysely';

import type { ServerContext } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { GameSession as GameSessionTable } from '../platform/database/schema.generated';
import type { MemberCaller } from '../platform/http/callers';
import { HttpError } from '../platform/http/httpError';
import { getReward, grantReward } from '../rewards/rewards';
import { hasVouchersLeft, reserveVoucher } from './budget';
import { findGameSettings } from './gameSettings';
import { getGameStatus } from './gameStatus';
import { createTicket } from './tickets';

type SessionRow = Selectable<GameSessionTable>;
type PlayRequest = Omit<SessionRow, 'id' | 'playNumber' | 'crates' | 'rewardId'>;

/** Undefined if the day's play numbers are all taken, or the idempotency key has been used. */
async function claimPlay(
  transaction: Database,
  request: PlayRequest,
): Promise<SessionRow | undefined> {
  for (let playNumber = 1; playNumber <= PLAYS_PER_DAY; playNumber += 1) {
    const session = await transaction
      .insertInto('gameSession')
      .values({ ...request, playNumber, crates: [] })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (session) {
      return session;
    }
  }
  return undefined;
}

/** A request that claimed no play and repeats none is over the limit. A null key matches no row. */
function getRepeatedPlay(transaction: Database, request: PlayRequest): Promise<SessionRow> {
  return transaction
    .selectFrom('gameSession')
    .selectAll()
    .where('memberId', '=', request.memberId)
    .where('idempotencyKey', '=', request.idempotencyKey)
    .executeTakeFirstOrThrow(
      () => new HttpError(429, 'daily_limit', 'Come back tomorrow for three more plays.'),
    );
}

function grantVoucher(
  transaction: Database,
  session: SessionRow,
  settings: GameSettingsInput,
  currency: string,
): Promise<string> {
  return grantReward(transaction, {
    memberId: session.memberId,
    title: `${formatFaceValue(settings.voucherValueCents, currency)} voucher`,
    kind: 'voucher',
    source: 'game',
    valueCents: settings.voucherValueCents,
    isAutomatic: true,
    expiresOn: addDays(session.playedOn, settings.voucherValidityDays),
    createdAt: session.startedAt,
  });
}

/** A refusal rolls the transaction back, so it uses no play. */
async function decideOutcome(
  transaction: Database,
  session: SessionRow,
  currency: string,
): Promise<SessionRow> {
  const settings = await findGameSettings(transaction);
  if (!settings?.isEnabled) {
    throw new HttpError(409, 'game_closed', 'Lucky crates is closed for now.');
  }

  const isWin = randomInt(settings.winOneIn) === 0;
  const isWithinBudget = isWin
    ? await reserveVoucher(transaction, settings, session.playedOn)
    : await hasVouchersLeft(transaction, settings, session.playedOn);
  if (!isWithinBudget) {
    throw new HttpError(409, 'vouchers_gone', 'Today’s vouchers are gone. No play was used.');
  }

  const outcome = {
    crates: generateCrates(isWin),
    rewardId: isWin ? await grantVoucher(transaction, session, settings, currency) : null,
  };
  await transaction.updateTable('gameSession').set(outcome).where('id', '=', session.id).execute();
  return { ...session, ...outcome };
}

export async function createGameSession(
  context: ServerContext,
  { memberId, participantId }: MemberCaller,
  idempotencyKey: string | null,
): Promise<GameSession> {
  const { db, clock, settings } = context;
  const startedAt = clock.now();
  const playedOn = getLocalDate(startedAt, settings.chain.timeZone);
  const request = { memberId, participantId, idempotencyKey, startedAt, playedOn };

  const session = await db.transaction().execute(async transaction => {
    const claimedSession = await claimPlay(transaction, request);
    return claimedSession
      ? decideOutcome(transaction, claimedSession, settings.chain.currency)
      : getRepeatedPlay(transaction, request);
  });

  const { id, rewardId } = session;
  return {
    id,
    memberId,
    rewardId,
    startedAt: session.startedAt.toISOString(),
    result: rewardId ? 'win' : 'lose',
    reward: rewardId ? await getReward(db, { memberId, rewardId }, playedOn) : null,
    ticket: createTicket(context, id),
    game: await getGameStatus(context, participantId),
  };
}
