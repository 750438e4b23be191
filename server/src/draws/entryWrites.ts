import type { DrawEntry, DrawKind } from '@punnet/domain/draws';

import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { buildBasketJson } from './baskets';
import { generateTicketCode } from './drawCrypto';

interface OpenDraw {
  kind: DrawKind;
  slotCount: number | null;
  valueLimitCents: number | null;
}

interface NewEntry extends Pick<DrawEntry, 'drawId' | 'source'> {
  memberId: string;
  participantId: string;
  /** Without them, a contest entry has the house basket. */
  productIds?: string[];
}

/** The shared lock makes the draw wait for this transaction, so a late entry is never left out. */
function lockOpenDraw(
  transaction: Database,
  drawId: string,
  now: Date,
): Promise<OpenDraw | undefined> {
  return transaction
    .selectFrom('draw')
    .select(['kind', 'slotCount', 'valueLimitCents'])
    .where('id', '=', drawId)
    .where('opensAt', '<=', now)
    .where('closesAt', '>', now)
    .where('drawnAt', 'is', null)
    .forShare()
    .executeTakeFirst();
}

function buildEntryBasketJson(
  db: Database,
  { slotCount, valueLimitCents }: OpenDraw,
  productIds: string[],
): Promise<string> {
  if (slotCount === null || valueLimitCents === null) {
    throw new HttpError(422, 'basket_not_allowed', 'This draw has no basket.', 'productIds');
  }
  return buildBasketJson(db, productIds, { slotCount, valueLimitCents });
}

/** No result aborts `transaction`. Only an invalid basket throws. */
export async function enterDraw(
  transaction: Database,
  { productIds, ...entry }: NewEntry,
  now: Date,
): Promise<'entered' | 'alreadyEntered' | 'notOpen'> {
  const { drawId, memberId, participantId, source } = entry;
  const draw = await lockOpenDraw(transaction, drawId, now);
  if (!draw) {
    return 'notOpen';
  }

  // An insert conflicts with a concurrent entry of the same person, or on a taken ticket code.
  for (;;) {
    if (await adoptExistingEntry(transaction, entry)) {
      return 'alreadyEntered';
    }
    const basket = productIds && (await buildEntryBasketJson(transaction, draw, productIds));
    const ticketCode = generateTicketCode(draw.kind);
    const insertedEntry = await transaction
      .insertInto('drawEntry')
      .values({ drawId, ticketCode, memberId, participantId, source, basket, createdAt: now })
      .onConflict(conflict => conflict.doNothing())
      .returning('ticketCode')
      .executeTakeFirst();
    if (insertedEntry) {
      return 'entered';
    }
  }
}

/** Returns whether the person has an entry. One from their deleted account moves to `memberId`. */
async function adoptExistingEntry(
  transaction: Database,
  { drawId, memberId, participantId }: NewEntry,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('drawEntry')
    .set({ memberId })
    .where('drawId', '=', drawId)
    .where('participantId', '=', participantId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Changes nothing for a member who has not entered. */
export async function saveBasket(
  transaction: Database,
  { drawId, memberId, productIds }: { drawId: string; memberId: string; productIds: string[] },
  now: Date,
): Promise<'saved' | 'notOpen'> {
  const draw = await lockOpenDraw(transaction, drawId, now);
  if (!draw) {
    return 'notOpen';
  }
  await transaction
    .updateTable('drawEntry')
    .set({ basket: await buildEntryBasketJson(transaction, draw, productIds) })
    .where('drawId', '=', drawId)
    .where('memberId', '=', memberId)
    .execute();
  return 'saved';
}
