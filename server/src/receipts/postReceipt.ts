import { MAX_CENTS } from '@punnet/domain/api';
import { addMilliseconds, MINUTE_MS } from '@punnet/domain/calendar';
import { CARD_BLOCKED } from '@punnet/domain/card';
import { getGoodsCents } from '@punnet/domain/receipts';
import type { TillReceipt } from '@punnet/domain/till';
import sumBy from 'lodash/sumBy.js';

import { selectCardIdByNumber } from '../card/cards';
import type { ServerContext } from '../platform/context';
import { createBatchedQuery } from '../platform/database/batchedQuery';
import type { Database } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { coverDebt, lockCard } from '../points/ledger';
import {
  buildNewReceipt,
  type InsertedReceipt,
  insertReceipts,
  type NewReceipt,
} from './insertReceipt';

const TILL_CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

interface PostedReceipt {
  id: string;
  pointsEarned: number;
  isRepeat: boolean;
}

function findContentError(receipt: TillReceipt, now: Date): HttpError | undefined {
  const linesCents = sumBy(receipt.lines, 'amountCents');
  if (linesCents !== receipt.totalCents) {
    const message = `totalCents is ${receipt.totalCents}, but the lines add up to ${linesCents}.`;
    return new HttpError(422, 'total_mismatch', message, 'totalCents');
  }
  if (Math.abs(getGoodsCents(receipt.lines)) > MAX_CENTS) {
    const message = `Without deposits, the lines add up to more than ${MAX_CENTS} cents.`;
    return new HttpError(422, 'amount_too_large', message, 'lines');
  }
  if (new Date(receipt.purchasedAt) > addMilliseconds(now, TILL_CLOCK_TOLERANCE_MS)) {
    const message = 'purchasedAt is in the future. Check the till’s clock.';
    return new HttpError(422, 'future_date', message, 'purchasedAt');
  }
  return undefined;
}

async function createCardError(db: Database, cardNumber: string): Promise<HttpError> {
  const blockedCard = await db
    .selectFrom('card')
    .innerJoin('member', 'member.id', 'card.memberId')
    .select('card.id')
    .where('card.id', '=', selectCardIdByNumber(cardNumber))
    .where('card.status', '=', 'blocked')
    .where('member.deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return blockedCard
    ? new HttpError(422, CARD_BLOCKED, 'cardNumber belongs to a blocked card.', 'cardNumber')
    : new HttpError(422, 'unknown_card', 'cardNumber belongs to no member.', 'cardNumber');
}

/** Throws 409 if the reference belongs to a receipt with other content. */
async function findOriginal(db: Database, receipt: NewReceipt): Promise<PostedReceipt | undefined> {
  const original = await db
    .selectFrom('receipt')
    .select(['id', 'pointsEarned', 'contentHash'])
    .where('storeId', '=', receipt.storeId)
    .where('reference', '=', receipt.reference)
    .executeTakeFirst();
  if (original && !original.contentHash.equals(receipt.contentHash)) {
    const message = 'This reference already belongs to a different receipt.';
    throw new HttpError(409, 'reference_conflict', message, 'reference');
  }
  return original && { ...original, isRepeat: true };
}

function insertInTransaction(
  context: ServerContext,
  receipt: NewReceipt,
): Promise<InsertedReceipt | undefined> {
  return context.db.transaction().execute(async transaction => {
    await lockCard(transaction, selectCardIdByNumber(receipt.cardNumber));
    const [inserted] = await insertReceipts(context, transaction, [receipt], {
      willCoverDebt: true,
    });
    if (inserted) {
      await coverDebt(context, transaction, inserted.cardId);
    }
    return inserted;
  });
}

/** Counts a receipt exactly once. A repeat or a conflict takes precedence over any refusal. */
export function createReceiptHandler(
  context: ServerContext,
): (storeId: string, tillReceipt: TillReceipt) => Promise<PostedReceipt> {
  const { db, clock } = context;
  const insertInBatch = createBatchedQuery((receipts: readonly NewReceipt[]) =>
    insertReceipts(context, db, receipts, { willCoverDebt: false }),
  );

  /** Most receipts share a statement. One that it leaves out takes a transaction of its own. */
  async function storeReceipt(receipt: NewReceipt): Promise<InsertedReceipt | undefined> {
    return (await insertInBatch(receipt)) ?? insertInTransaction(context, receipt);
  }

  return async (storeId, tillReceipt) => {
    const receipt = buildNewReceipt(storeId, tillReceipt);
    const contentError = findContentError(tillReceipt, clock.now());

    const inserted = contentError ? undefined : await storeReceipt(receipt);
    if (inserted) {
      return { ...inserted, isRepeat: false };
    }

    const original = await findOriginal(db, receipt);
    if (original) {
      return original;
    }
    throw contentError ?? (await createCardError(db, receipt.cardNumber));
  };
}
