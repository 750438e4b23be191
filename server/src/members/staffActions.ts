import { addDays } from '@punnet/domain/calendar';
import { formatMoney } from '@punnet/domain/format';
import {
  type MemberAction,
  type MemberActionRoute,
  officeMemberActionRoutes as routes,
} from '@punnet/domain/office';
import { formatPointsChange } from '@punnet/domain/points';

import { deleteMemberSessions } from '../auth/sessions';
import { replaceCard } from '../card/cards';
import { closeCard } from '../card/closeCard';
import { getChainDate } from '../chain/chainDate';
import type { OfficeRouter } from '../office/officeRouter';
import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/http/httpError';
import { adjustPoints } from '../points/ledger';
import { grantReward } from '../rewards/rewards';

interface Account {
  memberId: string;
  cardId: string;
}

/** Locks the card before the member, as closing an account does. A closed account is not found. */
function lockAccount(transaction: Database, memberId: string): Promise<Account> {
  return transaction
    .selectFrom('card')
    .innerJoin('member', 'member.id', 'card.memberId')
    .select(['card.memberId', 'card.id as cardId'])
    .where('member.id', '=', memberId)
    .where('member.deletionRequestedAt', 'is', null)
    .forNoKeyUpdate(['card', 'member'])
    .executeTakeFirstOrThrow(() => createNotFoundError('member'));
}

/** Runs `applyAction` once for each idempotency key, and logs the summary that it returns. */
function serveMemberAction<Body extends MemberAction>(
  office: OfficeRouter,
  route: MemberActionRoute<Body>,
  applyAction: (transaction: Database, account: Account, body: Body) => Promise<string>,
): void {
  office.handleWrite(route, async (transaction, { params, body }) => {
    const account = await lockAccount(transaction, params.id);
    const insertedKey = await transaction
      .insertInto('memberActionKey')
      .values({ idempotencyKey: body.idempotencyKey })
      .onConflict(conflict => conflict.doNothing())
      .returning('idempotencyKey')
      .executeTakeFirst();
    if (!insertedKey) {
      return { response: { isRepeat: true }, change: null };
    }
    const summary = await applyAction(transaction, account, body);
    const member = { id: account.memberId, reason: body.reason };
    return { response: { isRepeat: false }, change: { summary, member } };
  });
}

export function registerMemberActionRoutes(office: OfficeRouter): void {
  const { context } = office;

  serveMemberAction(office, routes.blockCard, async (transaction, { memberId }) => {
    await closeCard(transaction, memberId);
    return 'Blocked a card';
  });

  serveMemberAction(office, routes.unblockCard, async (transaction, { cardId }) => {
    await transaction
      .updateTable('card')
      .set({ status: 'active' })
      .where('id', '=', cardId)
      .execute();
    return 'Unblocked a card';
  });

  serveMemberAction(office, routes.replaceCard, async (transaction, { memberId, cardId }) => {
    await replaceCard(transaction, cardId);
    // A stolen phone that stayed signed in would receive the new card.
    await deleteMemberSessions(transaction, memberId);
    return 'Replaced a card';
  });

  serveMemberAction(office, routes.adjustPoints, async (transaction, { cardId }, body) => {
    await adjustPoints(context, transaction, { ...body, cardId });
    return `Adjusted points by ${formatPointsChange(body.points)}`;
  });

  serveMemberAction(office, routes.giveReward, async (transaction, { memberId }, body) => {
    const { title, kind, valueCents, validityDays } = body;
    await grantReward(transaction, {
      memberId,
      title,
      kind,
      valueCents,
      source: 'loyalty',
      isAutomatic: kind !== 'gift',
      expiresOn: addDays(getChainDate(context), validityDays),
      createdAt: context.clock.now(),
    });
    // `title` is free text that may name the member, so it stays out of the log.
    const { currency } = context.settings.chain;
    return valueCents ? `Gave a ${kind} worth ${formatMoney(valueCents, currency)}` : 'Gave a gift';
  });
}
