import { drawRoutes } from '@punnet/domain/draws';

import { assertCardActive } from '../card/cards';
import type { ServerContext } from '../platform/context';
import { HttpError } from '../platform/http/httpError';
import type { Router } from '../platform/http/router';
import { listDrawIdsWithOffers } from './candidates';
import { getDraw, getDrawPage } from './draws';
import { getEntry, listEntries } from './entries';
import { enterDraw, saveBasket } from './entryWrites';
import { claimPrize } from './prizes';

function createAlreadyEnteredError(): HttpError {
  return new HttpError(409, 'already_entered', 'You’ve already entered this draw.');
}

async function createNotOpenError(
  { db, clock }: ServerContext,
  drawId: string,
): Promise<HttpError> {
  const { status } = await getDraw(db, drawId, clock.now());
  const message = status === 'upcoming' ? 'This draw isn’t open yet.' : 'This draw has closed.';
  return new HttpError(422, 'draw_not_open', message);
}

export function registerEntryRoutes(router: Router, context: ServerContext): void {
  const { db, clock } = context;

  router.handle(drawRoutes.listDrawEntries, async ({ caller: { memberId }, query }) => {
    const { drawIds, nextCursor } = await getDrawPage(db, query.cursor, clock.now());
    const wonDrawIds = query.cursor ? [] : await listDrawIdsWithOffers(db, memberId);
    return { items: await listEntries(context, memberId, [...drawIds, ...wonDrawIds]), nextCursor };
  });

  router.handle(drawRoutes.getDrawEntry, async ({ caller, params }) => {
    const [entry = null] = await listEntries(context, caller.memberId, [params.id]);
    return { entry };
  });

  router.handle(drawRoutes.enterDraw, async ({ caller, params: { id: drawId }, body }) => {
    assertCardActive(caller);
    const { memberId, participantId } = caller;
    const entry = { ...body, drawId, memberId, participantId, source: 'manual' as const };
    const result = await db
      .transaction()
      .execute(transaction => enterDraw(transaction, entry, clock.now()));
    if (result === 'notOpen') {
      const [existingEntry] = await listEntries(context, memberId, [drawId]);
      throw existingEntry ? createAlreadyEnteredError() : await createNotOpenError(context, drawId);
    }
    if (result === 'alreadyEntered') {
      throw createAlreadyEnteredError();
    }
    return getEntry(context, memberId, drawId);
  });

  router.handle(drawRoutes.saveBasket, async ({ caller, params: { id: drawId }, body }) => {
    assertCardActive(caller);
    const basket = { ...body, drawId, memberId: caller.memberId };
    const result = await db
      .transaction()
      .execute(transaction => saveBasket(transaction, basket, clock.now()));
    if (result === 'notOpen') {
      throw await createNotOpenError(context, drawId);
    }
    return getEntry(context, caller.memberId, drawId);
  });

  router.handle(drawRoutes.claimPrize, async ({ caller, params: { id: drawId }, body }) => {
    assertCardActive(caller);
    await claimPrize(context, { ...body, drawId, memberId: caller.memberId });
    return getEntry(context, caller.memberId, drawId);
  });
}
